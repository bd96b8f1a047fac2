import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alertText } from '../../src/order/alert-text.js';
import { watchDiversion } from '../../src/order/diversion.js';
import { convoyOf } from '../support/convoy.js';
import { assertNear, at, lineThrough } from '../support/lines.js';

const CARS = { me: { eastM: 1600 }, Bus: { eastM: 1900 }, Van: { eastM: 1300 }, Camper: { eastM: 1000 } };
const underWay = (options, cars = CARS) => convoyOf(cars, options).run(60);
const toldInFull = (convoy, units) =>
  convoy.alerts.map((alert) => alertText(alert, (userId) => userId, units));
const told = (convoy) => toldInFull(convoy).map((text) => text.replace(/, [\d.]+ k?m [a-z ]+\./g, '.'));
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

const EVERYONE = Object.keys(CARS);
const FRONT_THREE = ['me', 'Bus', 'Van'];

for (const [way, line] of [
  ['on a line', undefined],
  ['with no line', null],
]) {
  test(`${way}: a car that will not start after a stop is told once, and a slow starter is not`, () => {
    const cars = Object.fromEntries(EVERYONE.map((name, i) => [name, { eastM: 1100 - 30 * i }]));
    for (const [startsAfterS, texts] of [
      [60, []],
      [600, ['Camper has stopped.']],
    ]) {
      const convoy = underWay({ line, stops: [{ ...at(2250), arriveRadiusM: 150 }] }, cars);
      set(convoy, EVERYONE, { kmh: 0 });
      set(convoy.run(300), FRONT_THREE, { kmh: 52 });
      convoy.run(startsAfterS).cars.Camper.kmh = 52;
      assert.deepEqual(told(convoy.run(100)), texts);
    }
  });

  test(`${way}: at 70 km/h a stopped car is told within 90 s, and marked for as long as it is true`, () => {
    const convoy = underWay({ line });
    set(convoy, EVERYONE, { kmh: 70 });
    convoy.run(60).cars.Camper.kmh = 0;
    assert.equal(convoy.run(70).row('Camper').trouble, null);
    assert.deepEqual(toldInFull(convoy.run(20)), ['Camper has stopped, 2.2 km behind.']);
    assert.match(toldInFull(convoy, 'mi')[0], /, 1\.[34] mi behind\.$/);
    convoy.run(200, () => assert.equal(convoy.row('Camper').trouble, 'stopped'));
    convoy.cars.Camper.kmh = 140;
    assert.equal(convoy.run(10).row('Camper').trouble, 'behind');
    assert.equal(convoy.run(260).row('Camper').trouble, null);
    assert.deepEqual(told(convoy), ['Camper has stopped.', 'Camper is back with the convoy.']);
  });

  test(`${way}: a car that lost signal, and is then heard standing still, has stopped`, () => {
    const convoy = underWay({ line });
    Object.assign(convoy.cars.Camper, { signal: false, kmh: 0 });
    convoy.run(120).cars.Camper.signal = true;
    assert.deepEqual(told(convoy.run(300)), ['Camper has lost signal.', 'Camper has stopped.']);
  });

  test(`${way}: the last car stops and the others pull over 1 km on, which makes one alert`, () => {
    const convoy = underWay({ line });
    convoy.cars.Camper.kmh = 0;
    convoy.run(300, () => {
      for (const name of FRONT_THREE) if (convoy.cars[name].eastM >= 3200) convoy.cars[name].kmh = 0;
    });
    assert.deepEqual(told(convoy), ['Camper has stopped.']);
  });

  test(`${way}: a phone that restarts after "has stopped" keeps the mark, and hears "is back" once`, () => {
    const convoy = underWay({ line });
    convoy.cars.Camper.kmh = 0;
    convoy.run(100).restart('me');
    convoy.run(60, () => assert.equal(convoy.row('Camper').trouble, 'stopped'));
    convoy.cars.Camper.kmh = 144;
    assert.deepEqual(told(convoy.run(180)), ['Camper has stopped.', 'Camper is back with the convoy.']);
  });

  test(`${way}: a car silent for 70 s on hairpins is told, wherever another was silent on the next leg`, () => {
    const road = lineThrough(
      ...Array.from({ length: 60 }, (_, i) => [[0, 250, 250, 0][i % 4], 30 * (i >> 1)]),
    );
    const starts = { me: 600, Bus: 900, Van: 300, Camper: 0 };
    const cars = Object.fromEntries(EVERYONE.map((name) => [name, { road, alongM: starts[name], kmh: 40 }]));
    for (const name of ['Bus', 'Van', 'Camper']) {
      const convoy = underWay({ line: line === null ? null : road }, cars);
      const dips = convoy.cars[name === 'Van' ? 'Camper' : 'Van'];
      dips.signal = false;
      convoy.run(20);
      dips.signal = true;
      convoy.run(70).cars[name].signal = false;
      assert.deepEqual(told(convoy.run(70)), [`${name} has lost signal.`]);
    }
  });

  test(`${way}, quiet: a red light, a stop-and-go jam and a shared tunnel`, () => {
    const convoy = underWay({ line, tunnel: [12_000, 15_000] });
    set(convoy, EVERYONE, { kmh: 50 });
    convoy.run(60).cars.Camper.kmh = 0;
    convoy.run(120).cars.Camper.kmh = 100;
    convoy.run(120);
    for (let wave = 0; wave < 2; wave++) {
      for (const name of ['Bus', 'me', 'Van', 'Camper']) convoy.run(10).cars[name].kmh = 0;
      convoy.run(200);
      for (const name of ['Bus', 'me', 'Van', 'Camper']) convoy.run(15).cars[name].kmh = 30;
    }
    set(convoy, EVERYONE, { kmh: 72 });
    assert.ok(convoy.run(480).cars.Camper.eastM > 15_000);
    assert.deepEqual(told(convoy), []);
  });
}

test('a leader who is third picks a destination behind: the front cars keep their gap, with no alert', () => {
  const convoy = underWay({ leader: 'Van' }, { ...CARS, Bus: { eastM: 2100 } });
  const line = lineThrough([2100], [2600], [2600, 20], [-20_000, 20]);
  convoy.tellAll({ type: 'route', routeVersion: 2, line });
  Object.assign(convoy.cars.Van, { road: line, alongM: 400 });
  Object.assign(convoy.cars.Camper, { road: line, alongM: 100 });
  assert.equal(convoy.run(150).order('Van'), 'Van Camper Bus me');
  const [, , bus, me] = convoy.rows('Van');
  assert.deepEqual([bus.status, me.status, me.gapStraight], ['offRoute', 'offRoute', false]);
  assertNear(me.gapM, 500, 5);
  assertNear(me.fromMeM, 6080, 50);
  assertNear(bus.fromMeM, 6580, 50);
  assert.deepEqual(told(convoy), []);
});

test('a car that stops while the whole convoy is off its line is told', () => {
  const convoy = underWay({ line: lineThrough([0], [3000], [3000, 9000]) }).run(120);
  assert.ok(convoy.rows().every((row) => row.status === 'offRoute'));
  convoy.cars.Camper.kmh = 0;
  assert.deepEqual(told(convoy.run(90)), ['Camper has stopped.']);
  assert.equal(convoy.row('Camper').trouble, 'stopped');
});

test('quiet: with no line, a member who has never been near the convoy loses signal', () => {
  const convoy = underWay({ line: null }, { ...CARS, Truck: { eastM: 0, northM: 133_000 } });
  convoy.cars.Truck.signal = false;
  assert.deepEqual(told(convoy.run(200)), []);
});

test('quiet: a line that comes late, and leaves a car off it', () => {
  const convoy = underWay({ line: null }, { me: CARS.me, Van: { eastM: 0, northM: 5000 } });
  convoy.tellAll({ type: 'route', routeVersion: 1, line: lineThrough([0], [90_000]) });
  assert.equal(convoy.run(200).row('Van').status, 'offRoute');
  assert.deepEqual(told(convoy), []);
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

test('quiet: most cars halt at a stop while the first goes on, and the chase after it', () => {
  const convoy = underWay({ stops: [{ ...at(2500), arriveRadiusM: 150 }] });
  set(convoy, ['me', 'Van', 'Camper'], { kmh: 0 });
  set(convoy.run(600), ['me', 'Van', 'Camper'], { kmh: 90 });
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
