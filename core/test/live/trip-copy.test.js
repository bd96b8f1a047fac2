import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { changeMessages } from '../../src/live/change-messages.js';
import { withArrival, withItinerary, withServerState } from '../../src/live/trip-copy.js';

const stop = (id, lat = 1) => ({ id, label: id, lat, lon: 2 });
const member = (userId, more) => ({
  userId,
  displayName: userId,
  state: 'active',
  joinedAt: 'noon',
  ...more,
});
const itinerary = (routeVersion, stops) => ({
  routeVersion,
  stops,
  destinationStopId: stops.at(-1).id,
  avoid: [],
  closuresM: [],
  route: { version: routeVersion },
  routeProblem: null,
});

const TRIP = {
  leaderId: 'Red van',
  members: [member('Red van'), member('Camper')],
  arrivals: [],
  ...itinerary(1, [stop('Café'), stop('Lake')]),
};

const messagesOf = (changes) =>
  changeMessages(TRIP, { ...TRIP, ...changes }, 'Camper').map(({ text }) => text);

test('route messages in any order, and repeated, leave the newest itinerary', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 2, max: 9 }), { minLength: 1 }), (versions) => {
      const message = (version) => itinerary(version, [stop(`Stop ${version}`)]);
      const trip = versions.map(message).reduce(withItinerary, TRIP);
      assert.deepEqual(trip, { ...TRIP, ...message(Math.max(...versions)) });
    }),
    { seed: 3 },
  );
});

test('the server’s state keeps my unsent arrivals, and nobody else’s', () => {
  const mine = { stopId: 'Café', userId: 'Camper' };
  const before = [mine, { stopId: 'Café', userId: 'Red van' }].reduce(withArrival, TRIP);

  assert.deepEqual(withServerState(before, TRIP, 'Camper').arrivals, [mine]);
  assert.deepEqual(
    withServerState(before, { ...TRIP, ...itinerary(2, [stop('Lake')]) }, 'Camper').arrivals,
    [],
  );
});

test('a new line through the same stops is no news, and a moved destination is', () => {
  assert.deepEqual(messagesOf(itinerary(2, TRIP.stops)), []);
  assert.deepEqual(messagesOf(itinerary(2, [stop('Lake')])), ['Stop removed: Café']);
  assert.deepEqual(messagesOf(itinerary(2, [stop('Café'), stop('Lake', 5)])), [
    'Destination changed to Lake',
  ]);
});

test('what happened while offline is told together, also a leave and rejoin', () => {
  const members = [member('Red van', { joinedAt: 'later' }), member('Camper'), member('Blue coupé')];
  assert.deepEqual(messagesOf({ members, leaderId: 'Camper' }), [
    'Red van joined. Blue coupé joined',
    'You now lead the trip',
  ]);
});
