import { driveTitle } from '../schemas/drive.js';
import * as rules from '../schemas/vehicle.js';
import { convertConsumption, fromKm, roundTo, toKm } from '../units/convert.js';
import { consumptionUnit, formatFuel } from '../units/format.js';
import { isBlank, numberToText, parseNumber } from './number.js';

// Charging losses and the filler neck let a little more in than the tank is said to hold.
const OVERFILL = 1.3;
const CURRENCY = '[$€£¥₹₩₺₽]|[a-z]{3}|kr\\.?|zł|kč|ft|r\\$';
const DISTANCE_UNITS = { km: 'kms?|kilomet(?:re|er)s?', mi: 'mi|miles?' };

const fuelUnitPattern = (fuelType) => (fuelType === 'electric' ? 'kwh' : 'l|ltrs?|lit(?:re|er)s?');

function consumptionPattern(fuelType, units) {
  if (units !== 'mi') return `(?:${fuelUnitPattern(fuelType)})(?: ?/ ?100 ?(?:km)?)?`;
  return fuelType === 'electric' ? 'mi ?/ ?kwh' : '(?:us )?mpg';
}

function check(rule, value, message) {
  const { data, error } = rule.safeParse(value);
  return error ? { error: message ?? error.issues[0].message } : { value: data };
}

function readNumber(text, rule, { convert = (value) => value, message, ...options }) {
  if (isBlank(text)) return check(rule, null);
  const parsed = parseNumber(text, options);
  return parsed.error ? parsed : check(rule, convert(parsed.value), message);
}

function collect(fields) {
  const entries = Object.entries(fields);
  const failed = entries.filter(([, { error }]) => error);
  if (failed.length) return { errors: Object.fromEntries(failed.map(([name, { error }]) => [name, error])) };
  return { values: Object.fromEntries(entries.map(([name, { value }]) => [name, value])) };
}

function readSeedConsumption(text, fuelType, units) {
  const convert = (figure) => convertConsumption(figure, fuelType, units);
  const [low, high] = Object.values(rules.SEED_CONSUMPTION)
    .map(convert)
    .sort((a, b) => a - b);
  const range = `${Math.ceil(low * 10) / 10} to ${Math.floor(high)} ${consumptionUnit(fuelType, units)}`;
  return readNumber(text, rules.seedConsumption, {
    convert,
    max: high,
    unit: consumptionPattern(fuelType, units),
    message: `Enter a figure from ${range}, or leave it empty.`,
  });
}

export const readVehicleForm = ({ name, fuelType, capacity, seedConsumption }, units) =>
  collect({
    name: isBlank(name) ? { error: 'Give the vehicle a name.' } : check(rules.vehicleName, name),
    fuelType: check(rules.fuelType, fuelType),
    capacity: readNumber(capacity, rules.capacity, {
      max: rules.CAPACITY.max,
      unit: fuelUnitPattern(fuelType),
    }),
    seedConsumption: readSeedConsumption(seedConsumption, fuelType, units),
  });

function readAmount(text, { capacity, fuelType }) {
  const max = capacity * OVERFILL;
  const amount = readNumber(text, rules.refuelAmount, { max, unit: fuelUnitPattern(fuelType) });
  if (amount.value > max)
    return { error: `That is more than this vehicle holds (${formatFuel(capacity, fuelType)}).` };
  return amount;
}

function readDate(date) {
  const value = date instanceof Date ? date.getTime() : NaN;
  return value >= 0 ? { value } : { error: 'Choose the date of the refuel.' };
}

export function readRefuelForm(form, { vehicle, units }) {
  const { errors, values } = collect({
    at: readDate(form.at),
    amount: readAmount(form.amount, vehicle),
    odometer: readNumber(form.odometer, rules.odometerKm, {
      convert: (reading) => toKm(reading, units),
      mostlyWhole: true,
      unit: DISTANCE_UNITS[units],
    }),
    price: readNumber(form.price, rules.price, { unit: CURRENCY }),
  });
  if (errors) return { errors };
  const { odometer, ...rest } = values;
  return {
    values: {
      ...rest,
      odometerKm: odometer,
      full: Boolean(form.full),
      missedPrevious: Boolean(form.missedPrevious),
    },
  };
}

/** Gives `{values: {level}}`, in litres or kWh. */
export function readLevelForm({ percent }, vehicle) {
  const { error, value } = readNumber(percent, rules.levelPercent, { max: 100, unit: '%' });
  return error ? { errors: { percent: error } } : { values: { level: (value / 100) * vehicle.capacity } };
}

export const readDriveTitleForm = ({ title }) =>
  collect({ title: isBlank(title) ? { error: 'Give the drive a title.' } : check(driveTitle, title) });

export const vehicleToForm = ({ name, fuelType, capacity, seedConsumption }, units) => ({
  name,
  fuelType,
  capacity: numberToText(capacity),
  seedConsumption: seedConsumption
    ? numberToText(roundTo(convertConsumption(seedConsumption, fuelType, units), 2))
    : '',
});

export const refuelToForm = ({ at, amount, full, odometerKm, price, missedPrevious }, units) => ({
  at: new Date(at),
  amount: numberToText(amount),
  full,
  odometer: odometerKm == null ? '' : numberToText(roundTo(fromKm(odometerKm, units), 1)),
  price: numberToText(price),
  missedPrevious: Boolean(missedPrevious),
});
