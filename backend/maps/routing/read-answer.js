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
const MANEUVER = {
  1: number('type'),
  3: list('names', NAME),
  5: double('seconds'),
  8: number('index'),
  9: number('endIndex'),
  15: list('firstNames', NAME),
  16: inside({ 2: list('signedRoads', NAME), 3: list('signedPlaces', NAME), 6: list('signedPlaces', NAME) }),
  17: number('exit'),
  31: flag('staysOnStreet'),
};
const LEG = { 6: list('maneuvers', MANEUVER, { seconds: 0, index: 0, endIndex: 0 }), 7: text('shape') };
const ANSWER = fields({ 3: inside({ 1: inside({ 1: list('legs', LEG) }) }) });

/** Gives each leg as `{shape, points, maneuvers}`. A maneuver's `seconds` run until the next one. */
export const readAnswer = (bytes) =>
  new PbfReader(bytes)
    .readFields(ANSWER, {})
    .legs.map((leg) => ({ ...leg, points: decodePolyline(leg.shape) }));
