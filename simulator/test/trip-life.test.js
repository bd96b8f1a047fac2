import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OFF_MAP } from '../../backend/test/support/straight-roads.js';
import {
  assertAllOff,
  bannersOf,
  carsOn,
  driveOf,
  east,
  rowOf,
  setOff,
  START,
  startFleet,
  stateOf,
  stopAt,
  talkOf,
} from './support/fleet.js';
import { until } from './support/until.js';

const MINUTE_S = 60;

const memberOn = (viewer, car) => viewer.trip().members.find(({ userId }) => userId === car.userId);
const listOf = (car) => car.convoy.trips.store.getState().list;
const diskText = (car) => [...car.device.disk.prefs.values()].join('\n');

async function trio(t, tripOptions) {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([900, 600, 300], tripOptions);
  setOff(crew, [900, 600, 300]);
  await fleet.run(12);
  return { fleet, crew, trip: crew[0].trip() };
}

test('a draft shares nothing, and a member who joined it shares only by their own tap', async (t) => {
  const fleet = await startFleet(t);
  const [leader, member] = await Promise.all([fleet.addCar('Red van'), fleet.addCar('Camper')]);
  const stops = [stopAt('Lake', 9000)];
  const draft = await leader.convoy.trips.create({ name: 'Later', vehicleId: leader.vehicleId, stops });
  const joined = await member.convoy.trips.join({ code: draft.inviteCode, vehicleId: member.vehicleId });
  leader.park(START);
  member.park(east(100));

  await assert.rejects(member.convoy.live.start(joined), { code: 'not_started' });
  await leader.convoy.live.start(draft);
  await fleet.run(15);
  assertAllOff(member);
  assert.deepEqual([memberOn(leader, member).state, rowOf(leader, member)?.lat ?? null], ['joined', null]);

  await member.convoy.live.start(joined);
  await fleet.run(3);
  assert.deepEqual([memberOn(leader, member).state, rowOf(leader, member).status], ['active', 'onRoute']);
});

test('a leader with no fix yet starts anyway, and the route follows the first fix', async (t) => {
  const fleet = await startFleet(t);
  const leader = await fleet.addCar('Red van');
  const values = { name: 'From the garage', vehicleId: leader.vehicleId, stops: [stopAt('Lake', 9000)] };
  await leader.convoy.live.start(await leader.convoy.trips.create(values));
  assert.equal(leader.trip().routeProblem.code, 'no_position');

  leader.park(START);
  await fleet.run(3);

  await until(() => stateOf(leader).line);
  assert.deepEqual(leader.banners, []);
});

test('with a destination off the map, markers, fuel and voice still work', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([null, null], { stops: [{ label: 'Ice', ...OFF_MAP }] });
  crew.forEach((car, index) => car.park(east(100 * index)));
  await fleet.run(3);

  assert.equal(crew[0].trip().routeProblem.code, 'off_map');
  const { status, lat, fuelPct } = rowOf(crew[0], crew[1]);
  assert.deepEqual([status, typeof lat, fuelPct, talkOf(crew[1]).status], ['onTrail', 'number', 100, 'idle']);
});

test('Pause saves the drive and stops everything; resuming starts a new drive', async (t) => {
  const { fleet, crew, trip } = await trio(t);
  const [leader, member] = crew;

  await member.convoy.live.pause();
  await until(() => memberOn(leader, member).paused);
  await member.relaunch();

  assertAllOff(member);
  assert.deepEqual([stateOf(member).phase, stateOf(member).outcome], ['paused', null]);
  assert.deepEqual([memberOn(leader, member).state, rowOf(leader, member).status], ['active', 'paused']);
  assert.equal((await member.convoy.drives.ofTrip(trip.id)).length, 1);

  await member.convoy.live.start(trip);
  await until(() => stateOf(member).connection === 'online');
  await fleet.run(12);
  assert.equal(rowOf(leader, member).status, 'onRoute');
  await member.convoy.live.leave();
  assert.equal((await member.convoy.drives.ofTrip(trip.id)).length, 2);
});

for (const [steps, phase] of [
  [['pause', 'start'], 'live'],
  [['pause', 'start', 'pause'], 'paused'],
  [['pause', 'start', 'leave'], 'over'],
]) {
  test(`${steps.join(', ')} made offline reach the server in order`, async (t) => {
    const { fleet, crew, trip } = await trio(t);
    const [leader, member] = crew;
    await member.goOffline();
    for (const step of steps) {
      await member.convoy.live[step](trip);
      await fleet.run(5);
    }
    await member.relaunch();

    await member.goOnline();
    await member.convoy.trips.refresh();
    await fleet.run(3);

    const { state, paused } = memberOn(leader, member);
    assert.equal(stateOf(member).phase, phase);
    assert.deepEqual([state, paused], [phase === 'over' ? 'left' : 'active', phase === 'paused']);
    assert.equal(stateOf(member).connection === 'online', phase === 'live');
  });
}

test('a paused phone learns of the end when the app is opened', async (t) => {
  const { crew } = await trio(t);
  await crew[1].convoy.live.pause();
  await crew[1].device.lock();
  await crew[0].convoy.live.end();
  await until(() => stateOf(crew[2]).outcome);

  await crew[1].device.unlock();

  await until(() => stateOf(crew[1]).outcome?.reason === 'ended');
  assert.deepEqual(listOf(crew[1]), []);
  assert.ok(await crew[1].convoy.drives.get(stateOf(crew[1]).outcome.driveId));
});

test('a phone pauses itself 15 minutes after the destination, unless told to keep sharing', async (t) => {
  const fleet = await startFleet(t);
  const [keeper, locked, restarted] = await fleet.startTrip([5000, 4980, 4960], {
    stops: [stopAt('Lake', 5000)],
  });
  await locked.device.lock();
  keeper.convoy.live.keepSharing();
  await fleet.run(14 * MINUTE_S);
  await Promise.all([keeper.relaunch(), restarted.relaunch()]);
  await fleet.run(MINUTE_S - 5);
  assert.deepEqual(
    [locked, restarted].map((car) => stateOf(car).phase),
    ['live', 'live'],
  );

  await fleet.run(10);

  for (const car of [locked, restarted]) {
    await until(() => memberOn(keeper, car).paused && !driveOf(car));
    assertAllOff(car);
    assert.match(car.device.seen.notifications.at(-1).message, /paused/);
  }
  assert.deepEqual([stateOf(keeper).phase, stateOf(keeper).pauseAt], ['live', null]);
});

test('an app reopened after its pause fell due shares nothing first', async (t) => {
  const fleet = await startFleet(t);
  const [car] = await fleet.startTrip([5000], { stops: [stopAt('Lake', 5000)] });
  car.device.kill();
  await fleet.skip(20 * MINUTE_S);

  await car.relaunch();
  await fleet.run(3);

  assertAllOff(car);
  assert.deepEqual([stateOf(car).phase, car.device.seen.sockets], ['paused', []]);
});

test('a new destination calls off the pause, and the one reached stays in the summary', async (t) => {
  const fleet = await startFleet(t);
  const crew = await fleet.startTrip([5000, 4980], { stops: [stopAt('Lake', 5000)] });
  assert.ok(stateOf(crew[1]).pauseAt);

  await crew[0].convoy.live.changeDestination(stopAt('Castle', 9000));
  await fleet.run(1);

  assert.deepEqual(
    crew.map((car) => stateOf(car).pauseAt),
    [null, null],
  );
  assert.deepEqual(
    crew[1].trip().stops.map(({ label }) => label),
    ['Lake', 'Castle'],
  );
  assert.equal(crew[1].trip().arrivals.length, 2);
});

test('leaving erases the others’ positions and the line from the phone, and keeps its own drive', async (t) => {
  const { crew, trip } = await trio(t);
  const [leader, member] = crew;
  const traces = [String(rowOf(member, leader).lat).slice(0, 6), JSON.stringify(trip.route.line)];
  assert.ok(traces.every((trace) => diskText(member).includes(trace)));

  await member.convoy.live.leave();

  assertAllOff(member);
  const { outcome } = stateOf(member);
  assert.equal(outcome.reason, 'left');
  assert.ok(await member.convoy.drives.get(outcome.driveId));
  await until(() => !diskText(member).includes(traces[1]));
  assert.deepEqual(
    [...member.device.disk.prefs.keys()].filter((key) => key.startsWith('trip-cars')),
    [],
  );
  await until(() => carsOn(leader).order.length === 2);
  assert.ok(bannersOf(leader, 'member').includes('Camper left'));
});

test('the summary waits through a restart until it is dismissed', async (t) => {
  const { crew } = await trio(t);
  await crew[1].convoy.live.leave();
  const { outcome } = stateOf(crew[1]);
  await until(() => diskText(crew[1]).includes(outcome.driveId));

  await crew[1].relaunch();
  assert.deepEqual(stateOf(crew[1]).outcome, outcome);
  crew[1].convoy.live.dismissOutcome();
  await until(() => !diskText(crew[1]).includes(outcome.tripId));
  await crew[1].relaunch();
  assert.equal(stateOf(crew[1]).phase, 'idle');
});

test('an app killed halfway through leaving finishes the job when it is reopened', async (t) => {
  const { crew, trip } = await trio(t);
  const member = crew[1];
  await member.goOffline();
  member.device.location.stop = () => new Promise(() => {});
  member.convoy.live.leave();
  await until(() => diskText(member).includes('"leave"'));

  await member.relaunch({ online: true });
  member.signal.restore();

  assertAllOff(member);
  assert.equal((await member.convoy.drives.ofTrip(trip.id)).length, 1);
  await until(async () => (await member.convoy.trips.refresh(), memberOn(crew[0], member).state === 'left'));
});

test('a removed member is stopped, online or not, and the old code no longer works', async (t) => {
  const { crew, trip } = await trio(t);
  const [leader, ...removed] = crew;
  await removed[1].goOffline();

  for (const car of removed) await leader.convoy.live.removeMember(car.userId);
  await removed[1].goOnline();

  for (const car of removed) {
    await until(() => stateOf(car).outcome?.reason === 'removed');
    assertAllOff(car);
  }
  await until(() => leader.trip().inviteCode !== trip.inviteCode);
  await assert.rejects(removed[0].join(trip.inviteCode), { code: 'invalid_code' });
});

test('when the leader leaves, the earliest-joined active member is told that they lead', async (t) => {
  const { fleet, crew } = await trio(t);
  await crew[0].convoy.live.leave();
  await until(() => crew[2].trip().leaderId === crew[1].userId);
  await fleet.run(12);

  assert.deepEqual(bannersOf(crew[1], 'leader'), ['You now lead the trip']);
  assert.deepEqual(bannersOf(crew[2], 'leader'), ['Camper now leads the trip']);
});

test('a late End from someone who no longer leads counts as Leave', async (t) => {
  const { fleet, crew, trip } = await trio(t);
  const [former, successor] = crew;
  await former.goOffline();
  await former.convoy.live.end();
  const body = { userId: successor.userId };
  await fleet.server.call('POST', `/trips/${trip.id}/leader`, { token: former.convoy.api.token(), body });

  await former.goOnline();

  await until(() => memberOn(successor, former).state === 'left');
  assert.equal((await fleet.tripOnServer(successor, trip.id)).status, 'active');
});

test('a late Leave does not undo a rejoin made on another phone', async (t) => {
  const { fleet, crew, trip } = await trio(t);
  const member = crew[1];
  await member.goOffline();
  await member.convoy.live.leave();
  await fleet.run(5);
  const spare = await fleet.addPhone(member);
  await spare.convoy.live.start(
    await spare.convoy.trips.join({ code: trip.inviteCode, vehicleId: member.vehicleId }),
  );

  await member.goOnline();
  await member.convoy.trips.refresh();
  await fleet.run(2);

  assert.deepEqual([memberOn(crew[0], member).state, stateOf(spare).connection], ['active', 'online']);
});

test('someone who left offline can rejoin with the code at once, and it is announced', async (t) => {
  const { fleet, crew, trip } = await trio(t);
  crew[1].signal.cut();
  await crew[1].convoy.live.leave();
  await fleet.run(20);
  assert.deepEqual(listOf(crew[1]), []);
  crew[0].banners.length = 0;

  crew[1].signal.restore();
  await crew[1].join(trip.inviteCode);
  await fleet.run(7);

  assert.equal(bannersOf(crew[0], 'member').at(-1), 'Camper joined');
  assert.equal(rowOf(crew[0], crew[1]).status, 'onRoute');
});

test('a phone that was off all night comes back paused, instead of sharing unasked', async (t) => {
  const { fleet, crew } = await trio(t);
  const member = crew[1];
  member.device.kill();
  await fleet.skip(14 * 3600);

  await member.relaunch();

  assertAllOff(member);
  await until(() => memberOn(crew[0], member).paused);
});

test('a phone that was away for the 72-hour end sends nothing, and shows the summary', async (t) => {
  const fleet = await startFleet(t);
  const [leader] = await fleet.startTrip([100]);
  const { id } = leader.trip();
  leader.halt();
  leader.device.kill();
  await until(() => fleet.server.app.relay.countConnections() === 0);
  await fleet.skip(1);
  await fleet.skip(73 * 3600);
  await until(async () => (await fleet.tripOnServer(leader, id)).status === 'ended');
  leader.sent.length = 0;

  await leader.relaunch();

  await until(() => stateOf(leader).outcome?.reason === 'ended');
  assertAllOff(leader);
  assert.deepEqual(leader.sent, []);
});

test('one trip and one drive at a time', async (t) => {
  const { crew, trip } = await trio(t);
  const { convoy, vehicleId } = crew[1];
  const other = await convoy.trips.create({ name: 'Other', vehicleId, stops: [stopAt('Dam', 4000)] });

  await assert.rejects(convoy.live.start(other), { code: 'already_active', message: /Sunday run/ });
  await assert.rejects(convoy.solo.start({ vehicleId }), { code: 'already_driving' });
  await convoy.live.pause();
  await convoy.solo.start({ vehicleId });
  await assert.rejects(convoy.live.start(trip), { code: 'already_driving' });

  await convoy.live.leave();
  assert.ok(convoy.solo.store.getState().active && crew[1].device.location.isRunning());
});

test('if location cannot start, the phone does not share, and the others see it paused', async (t) => {
  const { fleet, crew, trip } = await trio(t);
  const late = await fleet.addCar('Green hatch');
  late.device.location.setAccess('denied');

  await assert.rejects(late.join(trip.inviteCode));

  assertAllOff(late);
  await until(() => memberOn(crew[0], late)?.paused);
});
