import {
  M_PER_FOOT,
  amountUnitOf,
  convertConsumption,
  fromKm,
  milesPerUnitOf,
  roundTo,
  toAmountUnit,
} from './convert.js';

const UNKNOWN = '—';
const AMOUNT_LABELS = { l: 'L', usGal: 'US gal', ukGal: 'UK gal', kWh: 'kWh' };
const MILES_PER_LABELS = { usGal: 'US mpg', ukGal: 'UK mpg', kWh: 'mi/kWh' };

const orUnknown =
  (format) =>
  (figure, ...rest) =>
    Number.isFinite(figure) ? format(figure, ...rest) : UNKNOWN;

const nearest = (figure, step) => Math.round(figure / step) * step;
const twoDigits = (figure) => String(figure).padStart(2, '0');

export const distanceUnit = (units) => (units === 'mi' ? 'mi' : 'km');
export const speedUnit = (units) => (units === 'mi' ? 'mph' : 'km/h');
export const amountLabel = (fuelType, fuelUnit) => AMOUNT_LABELS[amountUnitOf(fuelType, fuelUnit)];

export const consumptionUnit = (fuelType, units, fuelUnit) =>
  MILES_PER_LABELS[milesPerUnitOf(fuelType, units, fuelUnit)] ?? `${amountLabel(fuelType)}/100 km`;

/** "84.2 km" */
export const formatDistance = orUnknown(
  (m, units) => `${fromKm(m / 1000, units).toFixed(1)} ${distanceUnit(units)}`,
);

/** "420 m", "2.4 km", "84 km", "500 ft" */
export const formatShortDistance = orUnknown((m, units) => {
  const small = units === 'mi' ? m / M_PER_FOOT : m;
  const rounded = nearest(small, small < 50 ? 5 : 10);
  if (rounded < 1000) return `${rounded} ${units === 'mi' ? 'ft' : 'm'}`;
  const large = fromKm(m / 1000, units);
  return `${large.toFixed(roundTo(large, 1) < 10 ? 1 : 0)} ${distanceUnit(units)}`;
});

/** "3.0 km", "0.42 km" */
export const formatGap = orUnknown((m, units) => {
  const gap = fromKm(Math.max(0, m) / 1000, units);
  return `${gap.toFixed(roundTo(gap, 2) < 1 ? 2 : 1)} ${distanceUnit(units)}`;
});

/** "45 s", "12 min", "1 h 41 min" */
export const formatDuration = orUnknown((s) => {
  if (Math.round(s) < 60) return `${Math.max(0, Math.round(s))} s`;
  const minutes = Math.round(s / 60);
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 ? `${hours} ${minutes % 60} min` : hours;
});

/** "0:32 min" */
export const formatGapTime = orUnknown((s) => {
  const seconds = Math.max(0, Math.round(s));
  if (seconds >= 3600) return formatDuration(seconds);
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)} min`;
});

/** "32 s", "1:05 min" */
export const formatShortTime = orUnknown((s) => (Math.round(s) < 60 ? formatDuration(s) : formatGapTime(s)));

/** "now", "41 s ago", "3 min ago" */
export const formatAge = orUnknown((s) => (s < 5 ? 'now' : `${formatDuration(Math.floor(s))} ago`));

export const speedNumber = orUnknown((kmh, units) => Math.round(fromKm(kmh, units)));

export const formatSpeed = orUnknown((kmh, units) => `${speedNumber(kmh, units)} ${speedUnit(units)}`);

export const formatRange = orUnknown(
  (km, units) => `${Math.round(fromKm(km, units))} ${distanceUnit(units)}`,
);

/** "35.0 L", "9.2 US gal" */
export const formatFuel = orUnknown((amount, fuelType, fuelUnit) => {
  const figure = toAmountUnit(amount, amountUnitOf(fuelType, fuelUnit));
  return `${figure.toFixed(1)} ${amountLabel(fuelType, fuelUnit)}`;
});

/** "7.0 L/100 km", "40.4 UK mpg". With miles and litres no gallon was chosen, so the metric figure stays too. */
export const formatConsumption = orUnknown((per100Km, fuelType, units, fuelUnit) => {
  const show = (as) =>
    `${convertConsumption(per100Km, fuelType, as, fuelUnit).toFixed(1)} ${consumptionUnit(fuelType, as, fuelUnit)}`;
  return units === 'mi' && amountUnitOf(fuelType, fuelUnit) === 'l'
    ? `${show('mi')} (${show('km')})`
    : show(units);
});

const MILE_FRACTIONS = ['a quarter of a mile', 'half a mile', 'three quarters of a mile'];

function spokenLarge(figure, unit) {
  const rounded = nearest(figure, figure < 5 ? 0.5 : 1);
  return `${rounded} ${unit}${rounded === 1 ? '' : 's'}`;
}

const spokenSmall = (figure) => Math.max(10, nearest(figure, figure < 100 ? 10 : figure < 500 ? 50 : 100));

/** "300 metres", "1.5 kilometres", "500 feet", "half a mile" */
export function spokenDistance(m, units) {
  if (units !== 'mi') return m < 950 ? `${spokenSmall(m)} metres` : spokenLarge(m / 1000, 'kilometre');
  const feet = m / M_PER_FOOT;
  if (feet < 1050) return `${spokenSmall(feet)} feet`;
  const miles = fromKm(m / 1000, units);
  return MILE_FRACTIONS[Math.round(miles * 4) - 1] ?? spokenLarge(miles, 'mile');
}
