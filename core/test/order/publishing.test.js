import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convoyOf, phoneOf } from '../support/convoy.js';
import { at, fixAt } from '../support/lines.js';

const intervalsS = (times) => times.slice(1).map((time, i) => (time - times[i]) / 1000);

test('a car publishes every 2 s while moving, every 10 s while stopped, and at once on setting off', () => {
  const convoy = convoyOf({ me: { eastM: 0 } }).run(6);
  convoy.cars.me.kmh = 0;
  convoy.run(23);
  convoy.cars.me.kmh = 10;
  assert.deepEqual(intervalsS(convoy.run(3).cars.me.sent), [2, 2, 2, 10, 10, 3, 2]);
});

test('fixes that come a little early do not stretch the interval to 3 s', () => {
  const phone = phoneOf('me', ['me']);
  const sentAt = [0, 990, 1980, 2970, 3960].filter((ts) =>
    phone.send({ type: 'fix', fix: fixAt(at(ts / 70), { ts }) }, ts),
  );
  assert.deepEqual(sentAt, [0, 1980, 3960]);
});

test('after 120 s offline, one position is sent, with its real age', () => {
  const phone = phoneOf('me', ['me']);
  phone.send({ type: 'disconnected' }, 0);
  for (let ts = 0; ts <= 120_000; ts += 1000) {
    assert.equal(phone.send({ type: 'fix', fix: fixAt(at(ts * 0.015), { ts, ageMs: 200 }) }, ts), null);
  }
  const { alongRouteM, ageMs, routeVersion } = phone.send({ type: 'connected' }, 120_500);
  assert.deepEqual({ alongRouteM, ageMs, routeVersion }, { alongRouteM: 1800, ageMs: 700, routeVersion: 1 });
  assert.equal(phone.send({ type: 'tick' }, 125_000), null);
});

test('an unknown speed is published as unknown, at the moving rate', () => {
  const phone = phoneOf('me', ['me']);
  const publish = (ts) => phone.send({ type: 'fix', fix: fixAt(at(0), { ts, speedKmh: null }) }, ts);
  assert.equal(publish(0).speedKmh, null);
  assert.notEqual(publish(2000), null);
});

test('one fix 100 m out of line is not shared, but a second like it is', () => {
  const phone = phoneOf('me', ['me']);
  const alongAt = (ts, eastM) => {
    phone.send({ type: 'fix', fix: fixAt(at(eastM), { ts }) }, ts);
    return Math.round(phone.state.progress.alongRouteM);
  };
  const fixes = [1000, 1115, 1030, 1145, 1160];
  assert.deepEqual(
    fixes.map((eastM, i) => alongAt(i * 1000, eastM)),
    [1000, 1000, 1030, 1030, 1160],
  );
});
