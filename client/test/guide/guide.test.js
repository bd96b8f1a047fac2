import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';
import { at, fixAt, lineThrough } from '../../../core/test/support/lines.js';
import { routeAlong } from '../../../core/test/support/routes.js';
import { ApiFailure } from '../../src/api/failure.js';
import { createGuide } from '../../src/guide/guide.js';

const ROAD = lineThrough([0], [2000], [2000, 2000]);
const LAKE = { id: 'lake', label: 'Lake', ...at(2000, 2000) };
const ROUTE = routeAlong(ROAD, { stopsM: { lake: 4000 }, steps: [[2000, 'left', 'Turn left']] });

/** A guide whose speech and server calls stay open until the test ends them. It has no timers at all. */
function setUp({ shared = true } = {}) {
  const phone = { now: 0, log: [], calls: [], endLine: null, onNetwork: null };
  const speech = {
    say: (text) =>
      new Promise((resolve) => {
        phone.log.push(text);
        phone.endLine = resolve;
      }),
    stop: () => phone.log.push('(cut)'),
  };
  const network = { isOnline: () => true, onChange: (listener) => ((phone.onNetwork = listener), () => {}) };
  const post = (path, body, { signal }) =>
    new Promise((resolve, reject) =>
      phone.calls.push({ at: phone.now, path, body, signal, resolve, reject }),
    );
  const settings = { store: createStore(() => ({ muted: false })) };
  const talk = {
    store: createStore(() => ({ status: 'idle' })),
    duck: (on) => phone.log.push(on ? '(duck)' : '(full)'),
  };
  const guide = createGuide({
    device: { clock: { monotonic: () => phone.now }, speech, network },
    api: { post },
    account: { store: createStore(() => ({ user: { units: 'km' } })) },
    settings,
    talk,
  });
  guide.follow({ route: shared ? ROUTE : null, line: shared ? ROAD : null, stops: [LAKE], doneStopIds: [] });
  return Object.assign(phone, {
    guide,
    settings,
    talk,
    shown: () => guide.store.getState(),
    async drive(fromM, toM, each = () => {}) {
      for (let eastM = fromM; eastM <= toM; eastM += 15) {
        phone.now += 1000;
        guide.onFix(fixAt(at(eastM), { ts: phone.now }), null);
        each();
        await settle();
      }
    },
    async finishLine() {
      phone.endLine();
      await settle();
    },
  });
}

test('an imminent turn ducks the voice channel, while other lines wait for it', async () => {
  const phone = setUp();
  phone.talk.store.setState({ status: 'listening' });
  phone.guide.announce('Camper has stopped.');
  await phone.drive(1100, 1920);
  await phone.finishLine();
  assert.deepEqual(phone.log, ['(duck)', 'Turn left', '(full)']);
  phone.talk.store.setState({ status: 'idle' });
  assert.deepEqual(phone.log.slice(3), ['Camper has stopped.']);
});

test('a turn cuts into an announcement, which is then said again', async () => {
  const phone = setUp();
  await phone.drive(1850, 1880);
  phone.guide.announce('Camper has stopped.');
  await phone.drive(1895, 1910);
  await phone.finishLine();
  assert.deepEqual(phone.log, [
    'Camper has stopped.',
    '(cut)',
    '(duck)',
    'Turn left',
    '(full)',
    'Camper has stopped.',
  ]);
});

test('mute and stop each cut the voice off and give the channel its volume back', async () => {
  for (const silence of [
    ({ settings }) => settings.store.setState({ muted: true }),
    ({ guide }) => guide.stop(),
  ]) {
    const phone = setUp();
    await phone.drive(1900, 1900);
    phone.guide.announce('Camper has stopped.');
    silence(phone);
    await phone.finishLine();
    assert.deepEqual(phone.log, ['(duck)', 'Turn left', '(full)', '(cut)']);
  }
});

test('muted, it says nothing and still shows the turn', async () => {
  const phone = setUp();
  phone.settings.store.setState({ muted: true });
  await phone.drive(1000, 1950);
  assert.deepEqual([phone.log, phone.shown().maneuver.turn], [[], 'left']);
});

test('a speech engine that never finishes does not leave the channel ducked', async () => {
  const phone = setUp();
  await phone.drive(1900, 1900);
  phone.now += 21_000;
  phone.guide.onTraffic([]);
  assert.deepEqual(phone.log, ['(duck)', 'Turn left', '(full)', '(cut)']);
});

test('a car on the shared line never calls the server', async () => {
  const phone = setUp();
  await phone.drive(0, 1990);
  assert.deepEqual(phone.calls, []);
});

test('a solo drive asks once, with its heading, and then guides with no server', async () => {
  const phone = setUp({ shared: false });
  await phone.drive(0, 30);
  const [{ path, body, resolve }] = phone.calls;
  assert.deepEqual([path, body], ['/routes', { points: [{ ...at(0), headingDeg: 90 }, at(2000, 2000)] }]);
  resolve(ROUTE);
  await phone.drive(45, 1500);
  assert.deepEqual(
    [phone.shown().mode, phone.shown().maneuver.turn, phone.calls.length],
    ['ownRoute', 'left', 1],
  );
  const fix = fixAt(at(2000, 1950), { ts: 300_000, speedKmh: 0 });
  assert.deepEqual(
    [phone.guide.onFix(fix, null), phone.guide.onFix(fix, null)],
    [{ arrivedStopId: 'lake' }, { arrivedStopId: null }],
  );
});

test('a server that refuses is asked ever less often, and at once when the network returns', async () => {
  const phone = setUp();
  const refuse = () =>
    phone.calls.at(-1)?.reject(new ApiFailure({ code: 'map_busy', message: 'The map is busy.' }));
  await phone.drive(1900, 3800, refuse);
  assert.deepEqual([phone.shown().mode, phone.shown().maneuver], ['backToLine', null]);
  const waitsS = phone.calls.slice(1).map((call, i) => (call.at - phone.calls[i].at) / 1000);
  assert.ok(waitsS[0] <= 2 && waitsS.at(-1) >= 16 && waitsS.at(-1) <= 30, String(waitsS));
  phone.onNetwork();
  await phone.drive(3815, 3815);
  assert.equal(phone.calls.at(-1).at, phone.now);
});

test('a slow server is given up on without a timer, and its late answer is not used', async () => {
  const phone = setUp({ shared: false });
  await phone.drive(0, 180);
  const [first, second] = phone.calls;
  assert.deepEqual([first.signal.aborted, second.signal.aborted], [true, false]);
  first.resolve(ROUTE);
  await settle();
  assert.equal(phone.shown().mode, 'noRoute');
  phone.guide.stop();
  second.resolve(ROUTE);
  await settle();
  assert.deepEqual([second.signal.aborted, phone.shown().mode], [true, 'idle']);
});

test('a car that is being guided to and has not moved is no reason to advise again', () => {
  const phone = setUp();
  const camper = { id: 'camper', label: 'Camper', ...at(900) };
  phone.guide.onFix(fixAt(at(0), { ts: phone.now }), null);
  phone.guide.divert(camper);
  const shown = phone.shown();
  phone.now += 60_000;
  phone.guide.divert(camper);
  assert.equal(phone.shown(), shown);
  assert.equal(phone.calls[0].signal.aborted, false);
  phone.guide.onTraffic([]);
  assert.equal(phone.calls[0].signal.aborted, true);
});
