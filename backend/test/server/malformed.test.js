import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openTestRoads } from '../../../test-support/maps.js';
import { MAX_BODY_BYTES } from '../../app.js';
import { errorAnswer } from '../../schemas/common.js';
import { captureLog } from '../support/accounts.js';
import { addDriver, startTrip } from '../support/drivers.js';
import { joinedPhone, settle } from '../support/phone.js';
import { addressOf, buildScene, EXAMPLE_CALLS, operationsOf } from '../support/scene.js';
import { startTestServer } from '../support/server.js';
import { straightRoads } from '../support/straight-roads.js';

const SEED = 9;
const SAMPLES_PER_ROUTE = Number(process.env.FUZZ_SAMPLES ?? 30);

const awkward = fc.constantFrom(
  ...[undefined, null, true, [], {}, [[]], [null], { length: 1e9 }, { toString: null }],
  ...[0, -1, 0.5, -0, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324, 90, -90, 180, -180],
  ...[
    '',
    ' ',
    '\u0000',
    'a\u0000b',
    '\ud83d',
    '1e999',
    'NaN',
    '__proto__',
    "' or 1=1 --",
    '"*',
    'x'.repeat(3000),
  ],
  ...[
    '0000-00-00T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '0001-01-01T00:00:00Z',
    '00000000-0000-0000-0000-000000000000',
  ],
);
const anything = fc.oneof(
  { weight: 4, arbitrary: awkward },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

const pathsIn = (value, path = []) => [
  path,
  ...Object.entries(value !== null && typeof value === 'object' ? value : {}).flatMap(([key, inner]) =>
    pathsIn(inner, [...path, key]),
  ),
];

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, replacement) });
}

/** The example with one part swapped for something else. Most of it stays valid, so it gets far. */
function spoil(example, choice, replacement) {
  const paths = pathsIn(example).filter((path) => path.length > 1 || (path[0] === 'body' && example.body));
  if (paths.length === 0) return { body: replacement };
  const path = paths[choice % paths.length];
  return replaced(
    example,
    path,
    path[0] === 'body' ? replacement : (JSON.stringify(replacement) ?? '').replaceAll('"', ''),
  );
}

const RAW_BODIES = [
  ['application/json', '{"name":', 400],
  ['application/json', '{"__proto__": {"admin": true}}', 400],
  ['application/json', Buffer.from([0xff, 0xfe, 0x00]), 400],
  ['application/json', `${'['.repeat(1500)}${']'.repeat(1500)}`, 400],
  ['text/plain', 'hello', 415],
  ['application/x-www-form-urlencoded', 'name=Van', 415],
];

function assertClearAnswer({ status, body }, what) {
  assert.ok(status < 500, `${what} gave ${status} ${JSON.stringify(body)}`);
  if (status >= 400) assert.ok(errorAnswer.safeParse(body).success, `${what} gave ${JSON.stringify(body)}`);
}

test('seeded malformed calls on every route get a clear refusal, and reach nobody', async (t) => {
  const log = captureLog();
  // Search and tiles are the real ones. Routes stay straight, since the scene is not on the sample map.
  const roads = { ...(await openTestRoads()), route: straightRoads().route };
  t.after(roads.close);
  const server = await startTestServer(t, { roads, rateLimits: false, logStream: log.stream });
  const bystander = await addDriver(server, 'Camper');
  const elsewhere = await joinedPhone(t, bystander, await startTrip([bystander]));

  for (const [index, operation] of (await operationsOf(server)).entries()) {
    await t.test(operation.name, async (t) => {
      const hasBody = operation.method !== 'GET';
      let scene;
      let member;

      for (const [choice, replacement] of fc.sample(fc.tuple(fc.nat(), anything), {
        seed: SEED + index,
        numRuns: SAMPLES_PER_ROUTE,
      })) {
        if (!scene) {
          scene = await buildScene(server);
          member = await joinedPhone(t, scene.people.member, scene.trip);
        }
        const { leader } = scene.people;
        if (operation.name.endsWith('/itinerary')) scene.trip = await leader.read(scene.trip);
        const call = spoil(EXAMPLE_CALLS[operation.name](scene, leader), choice, replacement);
        const what = JSON.stringify(call).slice(0, 500);
        const heardBefore = member.log.length;

        const answer = await server.call(operation.method, addressOf(operation, call), {
          token: leader.token,
          body: hasBody ? call.body : undefined,
        });

        assertClearAnswer(answer, `${what}\n${log.text()}`);
        await settle([member]);
        if (answer.status >= 400) assert.deepEqual(member.log.slice(heardBefore), [], what);
        else if (/DELETE|PATCH \/me|sign-out|leave|end|leader|remove/.test(operation.name)) scene = null;
        if (!operation.description.requestBody && !operation.description.parameters?.length) break;
      }
    });
  }

  await settle([elsewhere]);
  assert.deepEqual(elsewhere.log, []);
  assert.equal(log.text(), '');
});

test('a body that is not JSON, or is too large, is refused on every route that takes one', async (t) => {
  const server = await startTestServer(t, { rateLimits: false });
  const scene = await buildScene(server);
  const { leader } = scene.people;
  const tooLarge = ['application/json', JSON.stringify({ name: 'x'.repeat(MAX_BODY_BYTES) }), 413];

  for (const operation of (await operationsOf(server)).filter(({ description }) => description.requestBody)) {
    const url = addressOf(operation, EXAMPLE_CALLS[operation.name](scene, leader));
    for (const [type, payload, status] of [...RAW_BODIES, tooLarge]) {
      const headers = { authorization: `Bearer ${leader.token}`, 'content-type': type };
      const answer = await server.app.inject({ method: operation.method, url, headers, payload });
      assertClearAnswer({ status: answer.statusCode, body: answer.json() }, operation.name);
      assert.equal(answer.statusCode, status, `${operation.name} with ${String(payload).slice(0, 20)}`);
    }
  }
});

test('an address that is unknown, badly encoded or too long gets the same kind of error', async (t) => {
  const server = await startTestServer(t);
  const { token } = await server.signUp();
  for (const path of ['/nothing', '/trips/%zz', `/trips/${'a'.repeat(500)}`]) {
    const answer = await server.call('GET', path, { token });
    assert.ok(answer.status >= 400);
    assertClearAnswer(answer, path);
  }
});
