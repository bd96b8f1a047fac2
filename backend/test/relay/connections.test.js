import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { until } from '../../../simulator/test/support/until.js';
import { addDriver, addDrivers, bodyOf, HOME } from '../support/drivers.js';
import { convoyOf, joinedPhone, openPhone, settle } from '../support/phone.js';
import { startTestServer, TEST_PASSWORD } from '../support/server.js';

const refusalOf = async (phone) => (await once(phone.socket, 'connect_error'))[0].data.code;

test('a socket needs a valid token and a protocol that the server speaks', async (t) => {
  const [driver] = await addDrivers(await startTestServer(t), 1);
  for (const token of [undefined, 'guess', { $ne: null }]) {
    assert.equal(await refusalOf(openPhone(t, driver, { auth: { token } })), 'unauthorized');
  }
  assert.equal(await refusalOf(openPhone(t, driver, { auth: { protocol: 3 } })), 'unsupported_protocol');
  for (const protocol of [1, 2, null]) {
    const { socket } = openPhone(t, driver, { auth: { protocol } });
    await until(() => socket.connected);
  }
});

test('a session revoked while its socket is being admitted is closed at once', async (t) => {
  const server = await startTestServer(t, { clock: createManualClock() });
  const driver = await addDriver(server, 'Red van');
  const { sessions } = server.app;
  const { verify } = sessions;
  sessions.verify = async (token) => {
    const session = await verify(token);
    await sessions.revokeAllOf(driver.id);
    return session;
  };
  const phone = openPhone(t, driver);
  await phone.hears('revoked');
  await until(() => !phone.socket.connected);
  assert.equal(server.app.relay.countConnections(), 0);
});

test('only an active member of a started trip gets into its room', async (t) => {
  const server = await startTestServer(t);
  const [leader, member, stranger] = await addDrivers(server, 3);
  const trip = await leader.plan();
  const phones = new Map([leader, member, stranger].map((driver) => [driver, openPhone(t, driver)]));
  const answerTo = async (driver) => (await phones.get(driver).join(trip)).error?.code ?? 'in';
  const answers = () => Promise.all([leader, member, stranger].map(answerTo));

  bodyOf(await member.join(trip));
  assert.deepEqual(await answers(), ['not_active', 'not_active', 'not_found']);
  bodyOf(await member.on(trip, 'start'));
  assert.deepEqual(
    await answers(),
    ['not_active', 'not_active', 'not_found'],
    'nothing is shared in a draft',
  );
  bodyOf(await leader.on(trip, 'start', HOME));
  assert.deepEqual(await answers(), ['in', 'in', 'not_found']);
  bodyOf(await member.on(trip, 'pause'));
  assert.deepEqual(await answers(), ['in', 'paused', 'not_found']);
  bodyOf(await leader.on(trip, 'end'));
  assert.deepEqual(await answers(), ['trip_ended', 'trip_ended', 'not_found']);
  assert.equal(server.app.relay.countRooms(), 0);
});

test('the join is answered with the trip as REST gives it, the server’s time and the speaker', async (t) => {
  const { drivers, phones, trip, clock } = await convoyOf(t, 2);
  phones[0].press();
  await phones[1].hears('talk:start');
  const { state } = await phones[1].join(trip);
  assert.deepEqual(state, {
    ...(await drivers[1].read(trip)),
    serverTime: clock.now(),
    speakerId: drivers[0].id,
    signals: {},
  });
});

test('a join that names the current routeVersion gets all but the itinerary, whose closures may have changed', async (t) => {
  const { phones, trip } = await convoyOf(t, 1);
  const [{ socket, state: whole }] = phones;
  const stateFor = async (routeVersion) =>
    (await socket.emitWithAck('join', { tripId: trip.id, routeVersion })).state;
  const { stops, destinationStopId, avoid, route, routeProblem, ...rest } = whole;
  assert.deepEqual(await stateFor(trip.routeVersion), rest);
  assert.deepEqual(await stateFor(trip.routeVersion - 1), whole);
});

test('a phone that reconnects at 5 s replaces its silent old socket, and is one live marker at 60 s', async (t) => {
  const { server, drivers, phones, trip, advance } = await convoyOf(t, 2);
  const [watcher, old] = phones.splice(0, 2, phones[0]);
  const oldWire = old.socket.io.engine.transport.ws;
  oldWire.pause();
  await advance(5000);
  const fresh = await joinedPhone(t, drivers[1], trip);
  phones.push(fresh);

  await advance(40_000);
  old.report({ speedKmh: 11 });
  oldWire.resume();
  await until(() => old.socket.disconnected);
  assert.deepEqual([old.events(), old.socket.active], [['replaced'], false]);

  await advance(15_000);
  fresh.report({ speedKmh: 60 });
  await advance(500);
  assert.deepEqual(
    watcher.positions().map(({ slot, speedKmh }) => [slot, speedKmh]),
    [[1, 60]],
  );
  assert.deepEqual([watcher.all('member'), server.app.relay.countConnections()], [[], 2]);
});

test('a leader whose phone has died signs in on another and still leads', async (t) => {
  const { server, drivers, phones, trip } = await convoyOf(t, 2);
  phones[0].socket.close();
  const { email } = bodyOf(await drivers[0].call('GET', '/me'));
  const { token } = bodyOf(
    await server.call('POST', '/auth/sign-in', { body: { email, password: TEST_PASSWORD } }),
  );

  const { state } = await joinedPhone(t, { server, token }, trip);
  assert.equal(state.leaderId, drivers[0].id);
});

test('signing out closes the socket and frees the floor', async (t) => {
  const { drivers, phones } = await convoyOf(t, 2);
  phones[1].press();
  await phones[0].hears('talk:start');

  bodyOf(await drivers[1].call('POST', '/auth/sign-out'));
  await until(() => phones[1].socket.disconnected);
  assert.equal(phones[1].events().at(-1), 'revoked');
  assert.equal((await phones[0].hears('talk:stop')).reason, 'disconnected');
});

test('a leave right behind a join leaves the socket outside the room', async (t) => {
  const { server, phones, trip } = await convoyOf(t, 1);
  const answer = phones[0].join(trip);
  phones[0].socket.emit('leave');
  await answer;
  await settle(phones);
  assert.equal(server.app.relay.countRooms(), 0);
});

test('leader and two members join; the first member leaves, then the leader: one leader event', async (t) => {
  const { drivers, phones, trip } = await convoyOf(t, 3);
  bodyOf(await drivers[1].on(trip, 'leave'));
  await settle(phones);
  assert.deepEqual(phones[2].all('leader'), []);

  bodyOf(await drivers[0].on(trip, 'leave'));
  await settle(phones);
  assert.deepEqual(phones[2].all('leader'), [{ userId: drivers[2].id }]);
});

test('the room hears of every join, start, pause, rename, arrival, new route and departure', async (t) => {
  const { server, drivers, phones, trip } = await convoyOf(t, 1);
  const [phone] = phones;
  const guest = await addDriver(server, 'Camper');

  for (const step of ['join', 'leave', 'join', 'start', 'pause', 'start']) {
    bodyOf(await (step === 'join' ? guest.join(trip) : guest.on(trip, step)));
  }
  bodyOf(await guest.call('PATCH', '/me', { displayName: 'Red van' }));
  await until(() => phone.all('member').at(-1)?.member.displayName === 'Red van');
  const arrival = bodyOf(await guest.on(trip, 'arrivals', { stopId: trip.stops[0].id }));
  bodyOf(await guest.on(trip, 'arrivals', { stopId: trip.stops[0].id }));
  const edited = bodyOf(await drivers[0].saveStops(trip, [trip.stops[0]], { ...HOME, reason: 'reroute' }));
  bodyOf(await guest.call('DELETE', '/me'));
  await settle(phones);

  const changes = phone.all('member').map(({ change }) => change);
  assert.deepEqual(changes, [
    'joined',
    'left',
    'joined',
    'started',
    'paused',
    'started',
    'renamed',
    'deleted',
  ]);
  assert.deepEqual(phone.all('arrival'), [arrival]);
  const { routeVersion, stops, destinationStopId, avoid, route, routeProblem, closuresM } = edited;
  assert.deepEqual(phone.all('route'), [
    { routeVersion, stops, destinationStopId, avoid, route, routeProblem, closuresM, reason: 'reroute' },
  ]);
});
