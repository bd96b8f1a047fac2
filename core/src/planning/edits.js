// Changes to a list of stops, in which a via point belongs to the leg that leads to the next real stop.
import { MAX_STOPS } from '../trip/limits.js';
import { withoutVias } from '../trip/stops.js';
import { placeForNewStop } from './new-stop.js';

/** `[{stop, index, vias}]`: each real stop, its place in `stops`, and the via points on the way to it. */
export function legsOf(stops) {
  const legs = [];
  let first = 0;
  stops.forEach((stop, index) => {
    if (stop.via) return;
    legs.push({ stop, index, vias: stops.slice(first, index) });
    first = index + 1;
  });
  return legs;
}

const stopsOf = (legs) => legs.flatMap(({ stop, vias }) => [...vias, stop]);

/** The via points before a deleted stop still shape the way on, unless it was the destination. */
export const withoutPoints = (stops, gone) => stopsOf(legsOf(stops.filter((stop) => !gone.includes(stop))));

/** `from` and `to` count real stops only. */
export function withStopMoved(stops, from, to) {
  const legs = legsOf(stops);
  legs.splice(to, 0, ...legs.splice(from, 1));
  return stopsOf(legs);
}

/** A destination that `wasReached` stays as a stop, with its arrivals, and the oldest stop makes room. */
export function withDestination(stops, place, wasReached = false) {
  const legs = legsOf(stops);
  return [...stopsOf(wasReached ? legs.slice(1 - MAX_STOPS) : legs.slice(0, -1)), place];
}

/** Puts `place` where the route passes it. `way` is placeForNewStop's, with `doneStopIds` for `firstToDo`. */
export function withStopOnWay(stops, place, { doneStopIds = [], ...way }) {
  const firstToDo = stops.map(({ id }) => doneStopIds.includes(id)).lastIndexOf(true) + 1;
  if (firstToDo === stops.length) return place.via ? stops : withDestination(stops, place, true);
  const { index } = placeForNewStop(place, { ...way, stops, firstToDo });
  return [...stops.slice(0, index), place, ...stops.slice(index)];
}

export const hasRoomForStop = (stops) => withoutVias(stops).length < MAX_STOPS;

/** The same places with no ids, for a new trip or for comparing. */
export const copyOf = (stops) =>
  stops.map(({ label, lat, lon, via }) => ({ label, lat, lon, via: Boolean(via) }));

/** Whether a trip has just these stops, and these roads to avoid where they are given. */
export const hasItinerary = (trip, { stops, avoid = trip.avoid }) =>
  JSON.stringify([copyOf(trip.stops), trip.avoid]) === JSON.stringify([copyOf(stops), avoid]);
