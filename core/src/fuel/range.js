export const LOW_RANGE_KM = 80;

export const isLowRange = (rangeKm) => Number.isFinite(rangeKm) && rangeKm < LOW_RANGE_KM;

export const fuelFor = (distanceM, consumption) => (distanceM / 1000) * (consumption / 100);

export const levelAfter = (level, distanceM, consumption) =>
  Math.max(0, level - fuelFor(distanceM, consumption));

export const gaugeOf = (level, { capacity, consumption }) => ({
  pct: (level / capacity) * 100,
  rangeKm: (level / consumption) * 100,
});
