export const KM_PER_MILE = 1.609344;
export const M_PER_FOOT = 0.3048;
const LITRES_PER_US_GALLON = 3.785411784;

/** Kilometres (or km/h) as the user's own unit, and back. */
export const fromKm = (km, units) => (units === 'mi' ? km / KM_PER_MILE : km);
export const toKm = (figure, units) => (units === 'mi' ? figure * KM_PER_MILE : figure);

export const kmhOver = (metres, ms) => (metres / ms) * 3600;

/** Between consumption per 100 km and the user's figure (US mpg or mi/kWh). It is its own inverse. */
export function convertConsumption(figure, fuelType, units) {
  if (units !== 'mi') return figure;
  const perUnit = fuelType === 'electric' ? 1 : LITRES_PER_US_GALLON;
  return (100 * perUnit) / (KM_PER_MILE * figure);
}

export const roundTo = (figure, decimals) => Math.round(figure * 10 ** decimals) / 10 ** decimals;

/** Petrol and diesel are both kept in litres, and electricity in kWh. */
export const isSameUnit = (fuelType, other) => (fuelType === 'electric') === (other === 'electric');
