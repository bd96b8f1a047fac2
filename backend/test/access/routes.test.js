import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { outcomeOf } from '../support/drivers.js';
import { addressOf, buildScene, EXAMPLE_CALLS, operationsOf, readAllTables } from '../support/scene.js';
import { startTestServer } from '../support/server.js';

const ROLES = ['nobody', 'outsider', 'joined', 'leaver', 'member', 'leader'];

const YES = 'allowed';
const SIGN_IN = '401 unauthorized';
const HIDDEN = 'answered as if it did not exist';
const NOT_LEADER = '403 not_leader';
const NOT_ACTIVE = '409 not_active';

const forAll = (outcome) => ROLES.map(() => outcome);
const ANYONE = forAll(YES);
const SIGNED_IN = [SIGN_IN, YES, YES, YES, YES, YES];
const OWNER = [SIGN_IN, HIDDEN, HIDDEN, HIDDEN, HIDDEN, YES];
const IN_TRIP = [SIGN_IN, HIDDEN, YES, HIDDEN, YES, YES];
const LEADER = [SIGN_IN, HIDDEN, NOT_LEADER, HIDDEN, NOT_LEADER, YES];

/** Who may do what, in the order of ROLES. The vehicle, refuel and drive in each call are the leader's. */
const TABLE = {
  'GET /health': ANYONE,
  'POST /auth/sign-up': ANYONE,
  'POST /auth/sign-in': forAll('401 wrong_credentials'),
  'POST /auth/code': ANYONE,
  'POST /auth/code/verify': forAll('401 code_expired'),
  'POST /auth/status': ANYONE,
  'POST /auth/sign-out': SIGNED_IN,
  'POST /auth/sign-out-everywhere': SIGNED_IN,
  'GET /me': SIGNED_IN,
  'PATCH /me': SIGNED_IN,
  'PUT /me/password': SIGNED_IN,
  'POST /me/email/code': SIGNED_IN,
  'PUT /me/email': [SIGN_IN, ...forAll('401 code_expired').slice(1)],
  'GET /me/export': SIGNED_IN,
  'DELETE /me': SIGNED_IN,

  'GET /map': ANYONE,
  'GET /tiles/{z}/{x}/{y}': ANYONE,
  'POST /routes': SIGNED_IN,
  'POST /itineraries/import': [SIGN_IN, ...forAll('400 invalid_gpx').slice(1)],
  'POST /places/search': SIGNED_IN,
  'POST /places/along': SIGNED_IN,
  'POST /places/reverse': SIGNED_IN,

  'GET /changes': SIGNED_IN,
  'GET /vehicles': SIGNED_IN,
  'POST /vehicles': SIGNED_IN,
  'GET /vehicles/{id}': OWNER,
  'PATCH /vehicles/{id}': OWNER,
  'DELETE /vehicles/{id}': OWNER,
  'GET /vehicles/{id}/refuels': OWNER,
  'POST /vehicles/{id}/refuels': OWNER,
  'PATCH /vehicles/{id}/refuels/{entryId}': OWNER,
  'DELETE /vehicles/{id}/refuels/{entryId}': OWNER,
  'POST /vehicles/{id}/corrections': OWNER,
  'PUT /vehicles/{id}/distances/{entryId}': OWNER,

  'GET /drives': SIGNED_IN,
  'POST /drives': OWNER,
  'GET /drives/{id}': OWNER,
  'GET /drives/{id}/gpx': OWNER,
  'PATCH /drives/{id}': OWNER,
  'DELETE /drives/{id}': OWNER,
  'GET /drives/{id}/pieces/{number}': OWNER,
  'PUT /drives/{id}/pieces/{number}': OWNER,

  'GET /trips': SIGNED_IN,
  'POST /trips': OWNER,
  'POST /trips/preview': SIGNED_IN,
  'POST /trips/join': SIGNED_IN,
  'GET /trips/{id}': IN_TRIP,
  'GET /trips/{id}/lines/{version}': [SIGN_IN, HIDDEN, '409 no_such_line', HIDDEN, YES, YES],
  'POST /trips/{id}/start': IN_TRIP,
  'PUT /trips/{id}/itinerary': LEADER,
  'POST /trips/{id}/itinerary/preview': LEADER,
  'PATCH /trips/{id}': LEADER,
  'PUT /trips/{id}/vehicle': IN_TRIP,
  'POST /trips/{id}/leader': LEADER,
  'POST /trips/{id}/remove': LEADER,
  'POST /trips/{id}/pause': [SIGN_IN, HIDDEN, NOT_ACTIVE, HIDDEN, YES, YES],
  // A phone that was offline sends these late, so someone who has left still gets an answer.
  'POST /trips/{id}/arrivals': [SIGN_IN, HIDDEN, NOT_ACTIVE, YES, YES, YES],
  'POST /trips/{id}/leave': [SIGN_IN, HIDDEN, YES, YES, YES, YES],
  'POST /trips/{id}/end': [SIGN_IN, HIDDEN, NOT_LEADER, YES, NOT_LEADER, YES],
};

const withUnknownIds = (scene) => ({
  ...scene,
  trip: { ...scene.trip, id: randomUUID() },
  vehicleId: randomUUID(),
  refuelId: randomUUID(),
  driveId: randomUUID(),
});

function send(server, operation, scene, role) {
  const caller = scene.people[role];
  const example = EXAMPLE_CALLS[operation.name](scene, caller);
  return server.call(operation.method, addressOf(operation, example), {
    token: caller.token,
    body: example.body,
  });
}

/** The trip and the leader's records, as the leader sees them. */
async function leadersView({ trip, people: { leader } }) {
  return [await leader.read(trip), (await leader.call('GET', '/changes')).body];
}

function assertNoLeak(answer, scene, role, name) {
  const text = JSON.stringify(answer.body ?? '');
  const hasCode = name === 'POST /trips/join';
  const secrets = [];
  if (role !== 'leader') secrets.push(scene.refuelId, scene.driveId);
  if (['nobody', 'outsider', 'leaver'].includes(role) && !hasCode) {
    secrets.push(scene.trip.inviteCode, scene.people.leader.id, scene.vehicleId);
    // Having been in a trip is the leaver's own record.
    if (role !== 'leaver' || name !== 'GET /me/export') secrets.push(scene.trip.id);
  }
  if (
    ['outsider', 'leaver', 'joined'].includes(role) &&
    name !== 'POST /trips/{id}/start' &&
    name !== 'POST /routes'
  ) {
    secrets.push(JSON.stringify(scene.trip.route.line));
  }
  for (const secret of secrets) assert.ok(!text.includes(secret), `${role} was sent ${secret}`);
  if (!/ \/(me|auth)/.test(name))
    assert.doesNotMatch(text, /@example\.test/, "a member's address is private");
}

test('who may call each route', async (t) => {
  const server = await startTestServer(t, { rateLimits: false });
  const operations = await operationsOf(server);

  await t.test('the table has a row for every route of the OpenAPI document, and no other', () => {
    assert.deepEqual(operations.map(({ name }) => name).sort(), Object.keys(TABLE).sort());
  });

  let scene;
  async function outcomeFor(operation, role) {
    scene ??= await buildScene(server);
    const before = await leadersView(scene);
    const answer = await send(server, operation, scene, role);
    assertNoLeak(answer, scene, role, operation.name);
    if (answer.status < 300) {
      const mayHaveChangedScene =
        operation.method !== 'GET' && !/places|routes|preview|auth\/code|sign-up/.test(operation.name);
      if (mayHaveChangedScene) scene = null;
      return YES;
    }
    assert.deepEqual(await leadersView(scene), before, `a refused call by ${role} changed something`);
    if (answer.status !== 404) return outcomeOf(answer);
    const unknown = await send(server, operation, withUnknownIds(scene), role);
    // A leaver is told only what they know already: that they left, and when.
    const { reason, leftAt } = answer.body.error;
    if (role === 'leaver' && reason) Object.assign(unknown.body.error, { reason: 'left', leftAt });
    assert.deepEqual(answer, unknown);
    return HIDDEN;
  }

  for (const operation of operations) {
    await t.test(operation.name, async () => {
      const expected = TABLE[operation.name];
      assert.ok(expected, 'This route needs a row in the table.');
      assert.equal(
        operation.description.security.length > 0,
        expected[0] === SIGN_IN,
        'the document says so too',
      );
      for (const [index, role] of ROLES.entries()) {
        assert.equal(await outcomeFor(operation, role), expected[index], `as ${role}`);
      }
    });
  }
});

test('a made-up, revoked or misplaced token is refused on every private route, and changes nothing', async (t) => {
  const server = await startTestServer(t);
  const scene = await buildScene(server);
  const { leader } = scene.people;
  const revoked = await server.app.sessions.open(server.app.db, leader.id);
  await server.call('POST', '/auth/sign-out', { token: revoked });
  const before = await readAllTables(server.app.db);

  for (const operation of (await operationsOf(server)).filter(({ name }) => TABLE[name][0] === SIGN_IN)) {
    const example = EXAMPLE_CALLS[operation.name](scene, leader);
    for (const authorization of ['Bearer made-up', 'Bearer', `Bearer ${revoked}`, `Basic ${leader.token}`]) {
      const headers = { authorization };
      const answer = await server.call(operation.method, addressOf(operation, example), {
        headers,
        body: example.body,
      });
      assert.equal(outcomeOf(answer), SIGN_IN, `${operation.name} with "${authorization}"`);
    }
  }
  assert.deepEqual(await readAllTables(server.app.db), before);
});
