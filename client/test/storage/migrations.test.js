import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNodeDevice } from '@convoy/simulator/device/node-device';
import { createDatabase } from '../../src/storage/database.js';
import { MIGRATIONS, migrate } from '../../src/storage/migrations.js';
import { readMark, writeMark } from '../../src/storage/rows.js';

const ADD_NOTES = 'CREATE TABLE notes (text TEXT)';

test('an update runs only its new steps, a failed step leaves no trace, and newer data is left alone', async () => {
  const sql = await createNodeDevice().database.open('phone.db');
  await migrate(sql);
  await writeMark(sql, 'kept', 7);

  await assert.rejects(
    migrate(sql, [...MIGRATIONS, `${ADD_NOTES}; CREATE TABLE marks (x)`]),
    /already exists/,
  );
  await migrate(sql, [...MIGRATIONS, ADD_NOTES]);
  assert.equal(await readMark(sql, 'kept'), 7);

  await assert.rejects(migrate(sql), { code: 'newer_data' });
});

test('a write that fails takes no other with it, and no read sees it half done', async () => {
  const database = createDatabase(createNodeDevice());
  await database.open({ key: 'van' });
  const [failed, seen] = await Promise.allSettled([
    database.write((sql) => writeMark(sql, 'lost', 1).then(() => Promise.reject(new Error('disk is full')))),
    database.read((sql) => readMark(sql, 'lost')),
    database.write((sql) => writeMark(sql, 'kept', 2)),
  ]);
  assert.deepEqual([failed.reason.code, seen.value], ['not_saved', null]);
  assert.equal(await database.read((sql) => readMark(sql, 'kept')), 2);
});
