const ROOMY = { dot: 36, label: { width: 190, height: 28 }, nameWidth: 96 };
const TIGHT = { dot: 26, label: { width: 120, height: 20 }, nameWidth: 50 };
const ROOM_FOR_ONE_CAR_PX2 = 16000;

/** Markers and labels shrink when many cars share little map. */
export const isCrowded = (carCount, { width, height }) => carCount * ROOM_FOR_ONE_CAR_PX2 > width * height;

/** The marker's diameter, its label's largest size, and the most of that which the name may take. */
export const markSizes = (crowded) => (crowded ? TIGHT : ROOMY);
