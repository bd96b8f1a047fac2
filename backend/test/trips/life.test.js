import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { addDrivers, bodyOf, HOME, memberOf, outcomeOf, startTrip } from '../support/drivers.js';
import { startTestServer } from '../support/server.js';

async function setUp(t, count) {
  const clock = createManualClock();
  const server = await startTestServer(t, { clock });
  return { clock, server, drivers: await addDrivers(server, count) };
}

test('a trip is a draft until its leader starts, and a member is joined until their own start', async (t) => {
  const [leader, member] = (await setUp(t, 2)).drivers;
  const draft = await leader.plan();
  bodyOf(await member.join(draft));
  assert.equal(outcomeOf(await leader.on(draft, 'start')), '400 position_needed');

  const started = bodyOf(await leader.on(draft, 'start', HOME));
  assert.equal(started.status, 'active');
  assert.ok(Math.abs(started.route.distanceM - 11_120) < 20);
  const seenByMember = await member.read(draft);
  assert.deepEqual([memberOf(seenByMember, member).state, seenByMember.route], ['joined', null]);

  const entered = bodyOf(await member.on(draft, 'start'));
  assert.deepEqual([memberOf(entered, member).state, entered.route], ['active', started.route]);
  assert.deepEqual(
    bodyOf(await leader.on(draft, 'start', { lat: 0, lon: 0 })),
    entered,
    'a second start plans nothing',
  );
});

test('a paused member stays active, and a pause from before a resume is void', async (t) => {
  const { drivers, clock } = await setUp(t, 2);
  const [leader, member] = drivers;
  const trip = await startTrip(drivers);

  bodyOf(await member.on(trip, 'pause'));
  const { state, paused } = memberOf(await leader.read(trip), member);
  assert.deepEqual([state, paused], ['active', true]);

  await clock.advance(5000);
  bodyOf(await member.on(trip, 'start'));
  bodyOf(await member.on(trip, 'pause', { ageMs: 5000 }));
  assert.equal(memberOf(await leader.read(trip), member).paused, false);
});

test('a user is active in at most one trip, even when starting several at once', async (t) => {
  const [driver] = (await setUp(t, 1)).drivers;
  const drafts = await Promise.all([driver.plan(), driver.plan(), driver.plan()]);

  const answers = await Promise.all(drafts.map((draft) => driver.on(draft, 'start', HOME)));
  assert.deepEqual(answers.map(outcomeOf).sort(), ['200', '409 already_active', '409 already_active']);
  const refused = answers.findIndex(({ status }) => status === 409);
  assert.match(answers[refused].body.error.message, /Over the pass/);
  assert.equal((await driver.read(drafts[refused])).status, 'draft');

  bodyOf(await driver.on(answers.find(({ status }) => status === 200).body, 'end'));
  assert.equal(outcomeOf(await driver.on(drafts[refused], 'start', HOME)), '200');
});

test('the lead passes to the earliest-joined active member, and a rejoin counts from then', async (t) => {
  const [leader, waiting, rejoiner, steady] = (await setUp(t, 4)).drivers;
  const trip = await startTrip([leader]);
  for (const driver of [waiting, rejoiner, steady]) bodyOf(await driver.join(trip));
  bodyOf(await rejoiner.on(trip, 'leave'));
  bodyOf(await rejoiner.join(trip));
  for (const driver of [rejoiner, steady]) bodyOf(await driver.on(trip, 'start'));

  for (const [leaver, successor] of [
    [leader, steady],
    [steady, rejoiner],
    [rejoiner, waiting],
  ]) {
    bodyOf(await leaver.on(trip, 'leave'));
    const { leaderId, members } = await waiting.read(trip);
    assert.equal(leaderId, successor.id);
    assert.deepEqual(
      members.filter(({ role }) => role === 'leader').map(({ userId }) => userId),
      [successor.id],
    );
  }
});

test('whoever joins a trip that everyone has left leads it', async (t) => {
  const [leader, guest] = (await setUp(t, 2)).drivers;
  const trip = await startTrip([leader]);
  bodyOf(await leader.on(trip, 'leave'));
  assert.equal(bodyOf(await guest.join(trip)).leaderId, guest.id);
});

test('only the leader ends, removes or hands over, and only to an active member', async (t) => {
  const [leader, member, waiting, stranger] = (await setUp(t, 4)).drivers;
  const trip = await startTrip([leader, member]);
  bodyOf(await waiting.join(trip));

  for (const action of ['end', 'remove', 'leader']) {
    assert.equal(outcomeOf(await member.on(trip, action, { userId: waiting.id })), '403 not_leader');
  }
  assert.equal(outcomeOf(await leader.on(trip, 'leader', { userId: waiting.id })), '409 member_not_active');
  assert.equal(outcomeOf(await leader.on(trip, 'leader', { userId: stranger.id })), '404 member_not_found');
  assert.equal(outcomeOf(await leader.on(trip, 'remove', { userId: leader.id })), '409 cannot_remove_self');
  assert.equal(bodyOf(await leader.on(trip, 'leader', { userId: member.id })).leaderId, member.id);
});

test('a late End from someone who no longer leads counts as Leave', async (t) => {
  const [leader, member] = (await setUp(t, 2)).drivers;
  const trip = await startTrip([leader, member]);
  bodyOf(await leader.on(trip, 'leader', { userId: member.id }));

  bodyOf(await leader.on(trip, 'end'));
  const after = await member.read(trip);
  assert.deepEqual([after.status, memberOf(after, leader).state], ['active', 'left']);
});

test('a late Leave never undoes a rejoin, whether or not the first Leave got through', async (t) => {
  const { drivers, clock } = await setUp(t, 3);
  const [leader, heard, unheard] = drivers;
  const trip = await startTrip(drivers);

  const leave = { joinedAt: memberOf(trip, heard).joinedAt };
  bodyOf(await heard.on(trip, 'leave', leave));
  bodyOf(await heard.on(trip, 'leave', leave));
  bodyOf(await heard.join(trip));
  bodyOf(await heard.on(trip, 'leave', leave));

  await clock.advance(60_000);
  bodyOf(await unheard.join(trip));
  bodyOf(await unheard.on(trip, 'leave', { joinedAt: memberOf(trip, unheard).joinedAt, ageMs: 30_000 }));

  assert.deepEqual(
    (await leader.read(trip)).members.map(({ leftAt }) => leftAt),
    [null, null, null],
  );
});

test('removing a member replaces the code, once', async (t) => {
  const [leader, member] = (await setUp(t, 2)).drivers;
  const trip = await startTrip([leader, member]);

  const after = bodyOf(await leader.on(trip, 'remove', { userId: member.id }));
  assert.equal(memberOf(after, member).state, 'left');
  assert.equal(outcomeOf(await member.join(trip)), '404 invalid_code');
  assert.equal(outcomeOf(await member.call('GET', `/trips/${trip.id}`)), '404 not_found');
  assert.deepEqual(bodyOf(await leader.on(trip, 'remove', { userId: member.id })), after);
  assert.equal(outcomeOf(await member.join(after)), '200');
});

test('an ended trip keeps its summary and takes no more changes', async (t) => {
  const { drivers, clock } = await setUp(t, 2);
  const [leader, member] = drivers;
  const trip = await startTrip(drivers);
  await clock.advance(60_000);
  bodyOf(await leader.on(trip, 'end'));

  const ended = await member.read(trip);
  assert.deepEqual([ended.status, ended.endReason, ended.route], ['ended', 'leader', null]);
  assert.equal(Date.parse(ended.endedAt) - Date.parse(ended.startedAt), 60_000);
  assert.equal(outcomeOf(await member.on(trip, 'start')), '409 trip_ended');
  assert.equal(outcomeOf(await leader.saveStops(trip, trip.stops)), '409 trip_ended');
  for (const action of ['leave', 'pause', 'end']) bodyOf(await member.on(trip, action));
  assert.deepEqual(await member.read(trip), ended);
});

test('deleting an account hands on the trips it leads and leaves no record of it', async (t) => {
  const { drivers, server } = await setUp(t, 2);
  const [leader, member] = drivers;
  const past = await startTrip(drivers);
  bodyOf(await leader.on(past, 'end'));
  const present = await startTrip(drivers);
  bodyOf(await leader.on(present, 'arrivals', { stopId: present.stops[0].id }));
  const own = await leader.plan();

  bodyOf(await leader.call('DELETE', '/me'));
  assert.equal((await member.read(present)).leaderId, member.id);
  for (const trip of [past, present]) assert.ok(!JSON.stringify(await member.read(trip)).includes(leader.id));
  for (const table of ['trips', 'tripMembers', 'stops', 'stopArrivals']) {
    const rows = JSON.stringify(await server.app.db.selectFrom(table).selectAll().execute());
    assert.ok(!rows.includes(leader.id) && !rows.includes(own.id), table);
  }
});
