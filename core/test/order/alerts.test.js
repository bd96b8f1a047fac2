import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alertText } from '../../src/order/alert-text.js';
import { watchDiversion } from '../../src/order/diversion.js';
import { convoyOf } from '../support/convoy.js';
import { assertNear, at } from '../support/lines.js';

const CARS = { me: { eastM: 1600 }, Bus: { eastM: 1900 }, Van: { eastM: 1300 }, Camper: { eastM: 1000 } };
const underWay = (options, cars = CARS) => convoyOf(cars, options).run(60);
const told = (convoy) => convoy.alerts.map((alert) => alertText(alert, (userId) => userId));
const set = (convoy, names, change) => names.forEach((name) => Object.assign(convoy.cars[name], change));

test('a car that drops far back is told once, and once when it has caught up', () => {
  const convoy = underWay();
  convoy.cars.Camper.kmh = 36;
  assert.deepEqual(told(convoy.run(260)), []);
  assert.deepEqual(told(convoy.run(200)), ['Camper has dropped far back.']);
  convoy.cars.Camper.kmh = 108;
  assert.deepEqual(told(convoy.run(440)).slice(1), ['Camper is back with the convoy.']);
});

test('two cars that stop while the others go on make one alert, and no second for dropping back', () => {
  const convoy = underWay();
  convoy.cars.Van.kmh = 0;
  convoy.run(14).cars.Camper.kmh = 0;
  assert.deepEqual(told(convoy.run(150)), ['Van and Camper have stopped.']);
  set(convoy, ['me', 'Bus'], { kmh: 0 });
  convoy.run(300);
  set(convoy, ['Van', 'Camper'], { kmh: 72 });
  assert.deepEqual(told(convoy.run(170)).slice(1), ['Van and Camper are back with the convoy.']);
});

test('a car that leaves the route is told once, and once when it is back', () => {
  const convoy = underWay();
  convoy.cars.Bus.northKmh = 36;
  assert.deepEqual(told(convoy.run(120)), ['Bus has left the route.']);
  convoy.cars.Bus.northKmh = -36;
  assert.deepEqual(told(convoy.run(120)).slice(1), ['Bus is back with the convoy.']);
});

for (const name of ['Bus', 'Camper']) {
  test(`the ${name === 'Bus' ? 'first' : 'last'} car going stale is told once, and once when it is back`, () => {
    const convoy = underWay();
    convoy.cars[name].signal = false;
    assert.deepEqual(told(convoy.run(50)), [`${name} has lost signal.`]);
    convoy.run(400).cars[name].signal = true;
    assert.deepEqual(told(convoy.run(100)).slice(1), [`${name} is back with the convoy.`]);
  });
}

test('the only other car going stale is told', () => {
  const convoy = underWay({}, { me: CARS.me, Van: CARS.Van });
  convoy.cars.Van.signal = false;
  assert.deepEqual(told(convoy.run(50)), ['Van has lost signal.']);
});

test('two cars that fall silent together where I have just driven are told', () => {
  const convoy = underWay({}, { me: CARS.me, Van: { eastM: 1100 }, Camper: CARS.Camper });
  set(convoy, ['Van', 'Camper'], { signal: false });
  assert.deepEqual(told(convoy.run(50)), ['Van and Camper have lost signal.']);
});

test('a car that does not come out of a tunnel after the others is told', () => {
  const convoy = underWay({ tunnel: [4000, 6000] }).run(120);
  convoy.cars.Camper.kmh = 0;
  assert.deepEqual(told(convoy.run(120)), []);
  assert.deepEqual(told(convoy.run(90)), ['Camper has lost signal.']);
});

test('quiet: a two-minute red light that splits the convoy', () => {
  const convoy = underWay();
  set(convoy, ['Van', 'Camper'], { kmh: 0 });
  convoy.run(120);
  set(convoy, ['Van', 'Camper'], { kmh: 80 });
  assert.deepEqual(told(convoy.run(300)), []);
});

test('quiet: the whole convoy stands in a jam, or the first car waits for the rest', () => {
  const convoy = underWay({}, { me: { eastM: 1000 }, Bus: { eastM: 2400 } });
  set(convoy, ['me', 'Bus'], { kmh: 0 });
  convoy.run(400).cars.me.kmh = 12;
  assert.deepEqual(told(convoy.run(300)), []);
});

test('quiet: a tunnel that everyone enters, short or long, from every seat, with or without signal', () => {
  for (const names of [
    ['Bus', 'me', 'Van'],
    ['me', 'Van', 'Bus'],
    ['Van', 'Bus', 'me'],
  ]) {
    for (const [lengthM, apartM, hasSignal] of [
      [900, 300, true],
      [6000, 300, false],
      [900, 1400, false],
      [6000, 1400, true],
    ]) {
      const cars = {
        me: null,
        ...Object.fromEntries(names.map((name, i) => [name, { eastM: 3000 - i * apartM }])),
      };
      const convoy = underWay({ tunnel: [5000, 5000 + lengthM] }, cars);
      convoy.run(560, () => {
        for (const car of Object.values(convoy.cars))
          car.signal = hasSignal || car.eastM < 5000 || car.eastM > 5000 + lengthM;
      });
      assert.deepEqual(told(convoy), [], `${names} ${lengthM} m, ${apartM} m apart`);
    }
  }
});

test('quiet: a valley without signal that everyone drives through', () => {
  for (const [me, Bus] of [
    [1000, 1900],
    [1900, 1000],
    [1500, 1000],
  ]) {
    const convoy = underWay({}, { me: { eastM: me }, Bus: { eastM: Bus }, Van: { eastM: 1300 } });
    convoy.run(400, () => {
      for (const car of Object.values(convoy.cars)) car.signal = car.eastM < 4000 || car.eastM > 7000;
    });
    assert.deepEqual(told(convoy), [], `me at ${me}`);
  }
});

test('quiet: a halt at a stop while the others go on, and the chase after it', () => {
  const convoy = underWay({ stops: [{ ...at(2200), arriveRadiusM: 150 }] });
  convoy.cars.Camper.kmh = 0;
  convoy.run(600).cars.Camper.kmh = 90;
  assert.deepEqual(told(convoy.run(300)), []);
});

test('quiet: my own lost signal, before the phone knows of it, after, and on coming back', () => {
  const convoy = underWay();
  const { me } = convoy.cars;
  me.signal = false;
  me.phone.send({ type: 'disconnected' }, convoy.run(60).now);
  convoy.run(200);
  me.signal = true;
  me.phone.send({ type: 'connected' }, convoy.now);
  assert.deepEqual(told(convoy.run(100)), []);
});

test('quiet: cars that have not yet joined the line, or join it far from the rest', () => {
  const far = {
    Van: { eastM: 30_000, northM: 4000, northKmh: -72, kmh: 0 },
    Camper: { eastM: 0, northM: 9000 },
  };
  const convoy = convoyOf({ me: CARS.me, Bus: CARS.Bus, ...far }).run(200);
  set(convoy, ['Van'], { northKmh: 0, kmh: 72 });
  convoy.cars.Camper.signal = false;
  assert.deepEqual(told(convoy.run(200)), []);
});

test('a convoy diverted as a whole raises no alert, and is rerouted a minute after the last car left', () => {
  const convoy = underWay();
  const reroutes = [];
  let watch = null;
  convoy.run(200, () => {
    for (const car of Object.values(convoy.cars))
      if (car.eastM >= 3500) Object.assign(car, { kmh: 0, northKmh: 72 });
    const watched = watchDiversion(
      watch,
      { rows: convoy.rows(), progress: convoy.cars.me.phone.state.progress },
      convoy.now,
    );
    watch = watched.watch;
    if (watched.rerouteNow) reroutes.push(convoy.now / 1000);
    assert.equal(watched.canReroute, convoy.cars.me.northM >= 100);
  });
  assert.equal(reroutes.length, 1);
  assertNear(reroutes[0], 125 + 16 + 60, 3);
  assert.deepEqual(told(convoy), []);
});

test('nobody is rerouted while one live car is on the line, or all stand in a car park', () => {
  const away = { eastM: 1000, northM: 500 };
  for (const cars of [
    { me: away, Van: CARS.Van },
    { me: { ...away, kmh: 0 }, Van: { ...away, kmh: 0 } },
  ]) {
    const convoy = convoyOf(cars);
    let watched = {};
    convoy.run(150, () => {
      watched = watchDiversion(watched.watch, { rows: convoy.rows(), progress: null }, convoy.now);
      assert.equal(watched.rerouteNow, false);
    });
  }
});

test('an alert is one short line, however many cars it names', () => {
  const lost = ['A', 'B', 'C', 'D'].map((userId) => ({ userId, reason: 'behind' }));
  const text = (alert) => alertText({ lost: [], back: [], meId: 'me', ...alert }, (userId) => userId);
  assert.equal(
    text({ lost, back: ['E'] }),
    'A, B and 2 others have dropped far back. E is back with the convoy.',
  );
  assert.equal(text({ lost: [{ userId: 'me', reason: 'offRoute' }] }), 'You have left the route.');
});
