import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { createManualClock } from '@convoy/simulator/device/manual-clock';
import { assertKept, folderWithReleased, readReleased } from '../../../test-support/released/released.js';
import { createPostgresDatabase, needsPostgres } from '../../../test-support/services.js';
import { restore } from '../../commands/backup.js';
import { bodyOf, driverOf } from '../support/drivers.js';
import { joinedPhone } from '../support/phone.js';
import { startTestServer } from '../support/server.js';

async function assertOpensWhole(t, settings, { savedAt, credentials, token, tripId, draftId, answers }) {
  const server = await startTestServer(null, { ...settings, clock: createManualClock(savedAt) });
  try {
    for (const [address, answer] of Object.entries(answers))
      assertKept(bodyOf(await server.call('GET', address, { token })), answer, address);

    const leader = await driverOf(
      server,
      bodyOf(await server.call('POST', '/auth/sign-in', { body: credentials })),
    );
    const { state } = await joinedPhone(t, leader, { id: tripId });
    assert.equal(state.route.line, answers[`/trips/${tripId}`].route.line);
    bodyOf(await leader.on({ id: tripId }, 'end'));
    const started = bodyOf(await leader.on({ id: draftId }, 'start', { lat: 46.12, lon: 7.65 }));
    assert.equal(started.status, 'active');
  } finally {
    await server.close();
  }
}

test('a SQLite database of the first release opens whole, and its trips go on', (t) =>
  assertOpensWhole(t, { dataDir: folderWithReleased(t, 'convoy.sqlite') }, readReleased('sqlite.json')));

test('so does its SQLite backup', async (t) => {
  const dataDir = folderWithReleased(t, 'sqlite.backup');
  await restore({ dataDir }, path.join(dataDir, 'sqlite.backup'));
  await assertOpensWhole(t, { dataDir }, readReleased('sqlite.json'));
});

test('so does its PostgreSQL database, restored from its backup', { skip: needsPostgres() }, async (t) => {
  const { url: databaseUrl, drop } = await createPostgresDatabase();
  t.after(drop);
  await restore({ databaseUrl }, path.join(folderWithReleased(t, 'postgres.backup'), 'postgres.backup'));
  await assertOpensWhole(t, { databaseUrl }, readReleased('postgres.json'));
});
