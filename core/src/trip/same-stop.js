/** A stop that was only relabelled is the same stop; one that was moved is not. */
export const isSameStop = (a, b) => a.id === b.id && a.lat === b.lat && a.lon === b.lon;
