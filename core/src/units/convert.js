export const KM_PER_MILE = 1.609344;
export const M_PER_FOOT = 0.3048;
const LITRES_PER = { l: 1, usGal: 3.785411784, ukGal: 4.54609 };

/** Kilometres (or km/h) as the user's own unit, and back. */
export const fromKm = (km, units) => (units === 'mi' ? km / KM_PER_MILE : km);
export const toKm = (figure, units) => (units === 'mi' ? figure * KM_PER_MILE : figure);

export const kmhOver = (metres, ms) => (metres / ms) * 3600;

/** What amounts of this fuel are shown in, for a user whose `fuelUnit` is `l`, `usGal` or `ukGal`. */
export const amountUnitOf = (fuelType, fuelUnit = 'l') => (fuelType === 'electric' ? 'kWh' : fuelUnit);

/** Litres or kWh as that `amountUnit`, and back. */
export const toAmountUnit = (amount, amountUnit) => amount / (LITRES_PER[amountUnit] ?? 1);
export const fromAmountUnit = (figure, amountUnit) => figure * (LITRES_PER[amountUnit] ?? 1);

/** The amount that consumption is given in miles per, or null if it is given per 100 km. */
export function milesPerUnitOf(fuelType, units, fuelUnit) {
  const amountUnit = amountUnitOf(fuelType, fuelUnit);
  if (amountUnit === 'usGal' || amountUnit === 'ukGal') return amountUnit;
  if (units !== 'mi') return null;
  return amountUnit === 'l' ? 'usGal' : amountUnit;
}

/** Between consumption per 100 km and the user's figure (mpg or mi/kWh). It is its own inverse. */
export function convertConsumption(figure, fuelType, units, fuelUnit) {
  const per = milesPerUnitOf(fuelType, units, fuelUnit);
  return per ? fromAmountUnit(100, per) / (KM_PER_MILE * figure) : figure;
}

export const roundTo = (figure, decimals) => Math.round(figure * 10 ** decimals) / 10 ** decimals;

/** Petrol and diesel are both kept in litres, and electricity in kWh. */
export const isSameUnit = (fuelType, other) => (fuelType === 'electric') === (other === 'electric');
