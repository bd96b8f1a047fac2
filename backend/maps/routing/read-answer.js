// Reads the few fields that Convoy needs from Valhalla's protobuf answer (directions.proto in its package),
// which is a quarter the size of the JSON one and quicker to make.
import { decodePolyline } from '@convoy/core/geo/polyline';
import { PbfReader } from 'pbf';

const fields = (readers) => (tag, into, pbf) => readers[tag]?.(into, pbf);
const number = (name) => (into, pbf) => (into[name] = pbf.readVarint());
const flag = (name) => (into, pbf) => (into[name] = pbf.readBoolean());
const double = (name) => (into, pbf) => (into[name] = pbf.readDouble());
const text = (name) => (into, pbf) => (into[name] = pbf.readString());
const inside = (readers) => {
  const read = fields(readers);
  return (into, pbf) => pbf.readMessage(read, into);
};
const list = (name, readers, defaults) => {
  const read = fields(readers);
  return (into, pbf) => (into[name] ??= []).push(pbf.readMessage(read, { ...defaults }));
};

const NAME = { 1: text('text'), 2: flag('isNumber') };
const SIGN = {
  1: list('exitNumbers', NAME),
  2: list('signedRoads', NAME),
  3: list('signedPlaces', NAME),
  6: list('signedPlaces', NAME),
};
const MANEUVER = {
  1: number('type'),
  3: list('names', NAME),
  5: double('seconds'),
  8: number('index'),
  9: number('endIndex'),
  10: flag('hasToll'),
  11: flag('hasUnpaved'),
  15: list('firstNames', NAME),
  16: inside(SIGN),
  17: number('exit'),
  31: flag('staysOnStreet'),
  39: flag('hasMotorway'),
  40: flag('hasShip'),
};
const LEG = {
  4: list('locations', { 90: inside({ 5: number('index') }) }, { index: 0 }),
  6: list('maneuvers', MANEUVER, { seconds: 0, index: 0, endIndex: 0 }),
  7: text('shape'),
};
const ANSWER = fields({ 3: inside({ 1: inside({ 1: list('legs', LEG) }) }) });

/**
 * Gives the answer's one leg as `{shape, points, viaIndexes, maneuvers}`. Indexes are into `points`, and a
 * maneuver's `seconds` run until the next one.
 */
export function readAnswer(bytes) {
  const [{ shape, locations, maneuvers }] = new PbfReader(bytes).readFields(ANSWER, {}).legs;
  const viaIndexes = locations.slice(1, -1).map(({ index }) => index);
  return { shape, points: decodePolyline(shape), viaIndexes, maneuvers };
}
