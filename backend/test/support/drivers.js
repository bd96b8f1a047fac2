import assert from 'node:assert/strict';

export const HOME = { lat: 42.5, lon: 1.5 };
export const LAKE = { label: 'Lake', lat: 42.55, lon: 1.5 };
export const PASS = { label: 'Pass', lat: 42.6, lon: 1.5 };

export function bodyOf({ status, body }) {
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** "409 trip_full", or just the status of an answer that is no refusal. */
export const outcomeOf = ({ status, body }) => [status, body?.error?.code].filter(Boolean).join(' ');

/** Gives a signed-in user a vehicle. Calls go to `driver.server`, which a test may swap. */
export async function driverOf(server, { token, user }) {
  const driver = {
    id: user?.id,
    token,
    server,
    call: (method, path, body) => driver.server.call(method, path, { token, body }),
    on: (trip, action, body) => driver.call('POST', `/trips/${trip.id}/${action}`, body),
    join: ({ inviteCode }) =>
      driver.call('POST', '/trips/join', { code: inviteCode, vehicleId: driver.vehicleId }),
    read: async (trip) => bodyOf(await driver.call('GET', `/trips/${trip.id}`)),
    plan: async (stops = [LAKE, PASS]) =>
      bodyOf(
        await driver.call('POST', '/trips', { name: 'Over the pass', vehicleId: driver.vehicleId, stops }),
      ),
    saveStops: (trip, stops, extra) =>
      driver.call('PUT', `/trips/${trip.id}/itinerary`, { stops, baseVersion: trip.routeVersion, ...extra }),
  };
  const vehicle = await driver.call('POST', '/vehicles', { name: 'Van', fuelType: 'diesel', capacity: 60 });
  driver.vehicleId = bodyOf(vehicle).id;
  return driver;
}

export const addDriver = async (server, name) => driverOf(server, await server.signUp(name));

export const addDrivers = (server, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => addDriver(server, `Car ${index + 1}`)));

/** A started trip, led by the first driver, that the others have joined and started in turn. */
export async function startTrip([leader, ...others], stops) {
  const draft = await leader.plan(stops);
  bodyOf(await leader.on(draft, 'start', HOME));
  for (const driver of others) {
    bodyOf(await driver.join(draft));
    bodyOf(await driver.on(draft, 'start'));
  }
  return leader.read(draft);
}

export const memberOf = (trip, driver) => trip.members.find(({ userId }) => userId === driver.id);
