/** The realtime protocol that this app speaks. A server speaks every one up to its own. */
export const PROTOCOL = 2;

/** What a client that names no protocol speaks. */
export const FIRST_PROTOCOL = 1;
