/**
 * For each kind of station that the convoy needs, the car that runs out first: `{fuelType, displayName, rangeM}`.
 * `rangeM` counts from `fromM` on the line, so a car that is behind has less. `rows` are by user id.
 */
export function fuelNeeds(members, rows, fromM) {
  const cars = members
    .filter(({ userId }) => rows[userId]?.rangeKm != null)
    .map(({ userId, fuelType, displayName }) => {
      const { rangeKm, alongRouteM } = rows[userId];
      return { fuelType, displayName, rangeM: Math.max(rangeKm * 1000 + (alongRouteM ?? fromM) - fromM, 0) };
    })
    .sort((a, b) => a.rangeM - b.rangeM);
  const isElectric = ({ fuelType }) => fuelType === 'electric';
  return [cars.find((car) => !isElectric(car)), cars.find(isElectric)].filter(Boolean);
}
