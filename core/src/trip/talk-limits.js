export const MAX_PRESS_MS = 30_000;
export const MAX_SILENCE_MS = 1500;
export const MAX_CHUNK_BYTES = 4096;
