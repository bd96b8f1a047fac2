import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPiece, NO_PIECES } from '@convoy/core/wire/route';
import { addDrivers, bodyOf, HOME, LAKE, outcomeOf, PASS, startTrip } from '../support/drivers.js';
import { startTestServer } from '../support/server.js';

test('a line that was just served is not served once it is replaced, to a leaver, or after the end', async (t) => {
  const [leader, member] = await addDrivers(await startTestServer(t), 2);
  const ask = (driver, { id, route }) =>
    driver.call('GET', `/trips/${id}/lines/${route.version}?from=0&count=5000`);
  const lineOf = async (trip) => addPiece(NO_PIECES, bodyOf(await ask(member, trip))).line;

  const first = await startTrip([leader, member], [PASS]);
  assert.equal(await lineOf(first), first.route.line);

  const second = bodyOf(await leader.saveStops(first, [LAKE], HOME));
  assert.notEqual(second.route.line, first.route.line);
  assert.equal(await lineOf(second), second.route.line);
  assert.equal(outcomeOf(await ask(member, first)), '409 no_such_line');

  await member.on(second, 'leave');
  assert.equal((await ask(member, second)).status, 404);
  await leader.on(second, 'end');
  assert.equal(outcomeOf(await ask(leader, second)), '409 no_such_line');
});
