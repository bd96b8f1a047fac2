import { driveTitle } from '../schemas/drive.js';
import * as rules from '../schemas/vehicle.js';
import {
  amountUnitOf,
  convertConsumption,
  fromAmountUnit,
  fromKm,
  milesPerUnitOf,
  roundTo,
  toAmountUnit,
  toKm,
} from '../units/convert.js';
import { consumptionUnit, formatFuel } from '../units/format.js';
import { isBlank, numberToText, parseNumber } from './number.js';

// Charging losses and the filler neck let a little more in than the tank is said to hold.
const OVERFILL = 1.3;
const CURRENCY = '[$€£¥₹₩₺₽]|[a-z]{3}|kr\\.?|zł|kč|ft|r\\$';
const DISTANCE_UNITS = { km: 'kms?|kilomet(?:re|er)s?', mi: 'mi|miles?' };

const LITRES = 'l|ltrs?|lit(?:re|er)s?';
const GALLONS = 'gal(?:lon)?s?\\.?';
const AMOUNT_UNITS = { l: LITRES, usGal: `us ?${GALLONS}`, ukGal: `(?:uk|imp(?:erial|\\.)?) ?${GALLONS}` };
const MILES_PER_UNITS = { usGal: '(?:us )?mpg', ukGal: '(?:uk )?mpg', kWh: 'mi ?/ ?kwh' };

const endsIn = (pattern, text) => new RegExp(`[\\d\\s](?:${pattern})\\s*$`, 'i').test(text);

const consumptionPattern = (fuelType, units, fuelUnit) =>
  MILES_PER_UNITS[milesPerUnitOf(fuelType, units, fuelUnit)] ??
  `(?:${fuelType === 'electric' ? 'kwh' : LITRES})(?: ?/ ?100 ?(?:km)?)?`;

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

/** Reads an amount in the user's unit, or in another that is typed beside it, as litres or kWh. */
function readFuel(text, rule, { fuelType, fuelUnit, max, message }) {
  if (fuelType === 'electric') return readNumber(text, rule, { max, message, unit: 'kwh' });
  const named = Object.keys(AMOUNT_UNITS).find((unit) => endsIn(AMOUNT_UNITS[unit], text));
  const amountUnit = named ?? amountUnitOf(fuelType, fuelUnit);
  if (amountUnit === 'l' && endsIn(GALLONS, text))
    return { error: 'Type “US gal” or “UK gal” after the number, or choose gallons in Settings.' };
  return readNumber(text, rule, {
    convert: (figure) => fromAmountUnit(figure, amountUnit),
    max: toAmountUnit(max, amountUnit),
    message,
    unit: `${AMOUNT_UNITS[amountUnit]}|${GALLONS}`,
  });
}

function readCapacity(text, fuelType, fuelUnit) {
  const [low, high] = Object.values(rules.CAPACITY).map((limit) => formatFuel(limit, fuelType, fuelUnit));
  const message = milesPerUnitOf(fuelType, 'km', fuelUnit) && `Enter a capacity from ${low} to ${high}.`;
  return readFuel(text, rules.capacity, { fuelType, fuelUnit, max: rules.CAPACITY.max, message });
}

function readSeedConsumption(text, ...unitChoice) {
  const convert = (figure) => convertConsumption(figure, ...unitChoice);
  const [low, high] = Object.values(rules.SEED_CONSUMPTION)
    .map(convert)
    .sort((a, b) => a - b);
  const range = `${Math.ceil(low * 10) / 10} to ${Math.floor(high)} ${consumptionUnit(...unitChoice)}`;
  return readNumber(text, rules.seedConsumption, {
    convert,
    max: high,
    unit: consumptionPattern(...unitChoice),
    message: `Enter a figure from ${range}, or leave it empty.`,
  });
}

export const readVehicleForm = ({ name, fuelType, capacity, seedConsumption }, units, fuelUnit) =>
  collect({
    name: isBlank(name) ? { error: 'Give the vehicle a name.' } : check(rules.vehicleName, name),
    fuelType: check(rules.fuelType, fuelType),
    capacity: readCapacity(capacity, fuelType, fuelUnit),
    seedConsumption: readSeedConsumption(seedConsumption, fuelType, units, fuelUnit),
  });

function readAmount(text, { capacity, fuelType }, fuelUnit) {
  const max = capacity * OVERFILL;
  const amount = readFuel(text, rules.refuelAmount, { fuelType, fuelUnit, max });
  if (amount.value > max)
    return { error: `That is more than this vehicle holds (${formatFuel(capacity, fuelType, fuelUnit)}).` };
  return amount;
}

function readLevel(percent, { capacity }) {
  const { error, value } = readNumber(percent, rules.levelPercent, { max: 100, unit: '%' });
  return error ? { error } : { value: (value / 100) * capacity };
}

function readLevelAfter({ full, percentAfter }, vehicle, amount) {
  if (full || isBlank(percentAfter)) return { value: null };
  const level = readLevel(percentAfter, vehicle);
  return amount > level.value * OVERFILL ? { error: 'That level is less than the amount put in.' } : level;
}

function readDate(date) {
  const value = date instanceof Date ? date.getTime() : NaN;
  return value >= 0 ? { value } : { error: 'Choose the date of the refuel.' };
}

export function readRefuelForm(form, { vehicle, units, fuelUnit }) {
  const amount = readAmount(form.amount, vehicle, fuelUnit);
  const { errors, values } = collect({
    at: readDate(form.at),
    amount,
    percentAfter: readLevelAfter(form, vehicle, amount.value),
    odometer: readNumber(form.odometer, rules.odometerKm, {
      convert: (reading) => toKm(reading, units),
      mostlyWhole: true,
      unit: DISTANCE_UNITS[units],
    }),
    price: readNumber(form.price, rules.price, { unit: CURRENCY }),
  });
  if (errors) return { errors };
  const { odometer, percentAfter, ...rest } = values;
  return {
    values: {
      ...rest,
      odometerKm: odometer,
      levelAfter: percentAfter,
      full: Boolean(form.full),
      missedPrevious: Boolean(form.missedPrevious),
      drivenUnrecorded: form.drivenUnrecorded ?? null,
    },
  };
}

/** Gives `{values: {level}}`, in litres or kWh. */
export function readLevelForm({ percent }, vehicle) {
  const { error, value } = readLevel(percent, vehicle);
  return error ? { errors: { percent: error } } : { values: { level: value } };
}

export const readDriveTitleForm = ({ title }) =>
  collect({ title: isBlank(title) ? { error: 'Give the drive a title.' } : check(driveTitle, title) });

const amountToText = (amount, fuelType, fuelUnit) =>
  numberToText(roundTo(toAmountUnit(amount, amountUnitOf(fuelType, fuelUnit)), 3));

export const vehicleToForm = ({ name, fuelType, capacity, seedConsumption }, units, fuelUnit) => ({
  name,
  fuelType,
  capacity: amountToText(capacity, fuelType, fuelUnit),
  seedConsumption: seedConsumption
    ? numberToText(roundTo(convertConsumption(seedConsumption, fuelType, units, fuelUnit), 2))
    : '',
});

export const refuelToForm = (refuel, { vehicle, units, fuelUnit }) => ({
  at: new Date(refuel.at),
  amount: amountToText(refuel.amount, vehicle.fuelType, fuelUnit),
  full: refuel.full,
  percentAfter:
    refuel.levelAfter == null ? '' : numberToText(roundTo((refuel.levelAfter / vehicle.capacity) * 100, 1)),
  odometer: refuel.odometerKm == null ? '' : numberToText(roundTo(fromKm(refuel.odometerKm, units), 1)),
  price: numberToText(refuel.price),
  missedPrevious: Boolean(refuel.missedPrevious),
  drivenUnrecorded: refuel.drivenUnrecorded ?? null,
});

/** Only what changed is saved, so that edits to different fields on two phones both hold. */
export const changedFields = (before, values) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== undefined && value !== before[name]),
  );
