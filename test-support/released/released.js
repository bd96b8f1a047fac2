// What each released version itself wrote, in a folder named for its format version. Never edit these files.
// Version 1 (commit 233cf50) holds two accounts, with refuels, drives, a draft and a running trip:
// - convoy.sqlite, sqlite.backup and postgres.backup: the server's database and what `convoy backup` made of it;
// - sqlite.json and postgres.json: the leader's credentials, and what that server answered them, by path;
// - phone.json: the leader's phone, killed mid-drive with no signal, and in `shown` what it showed when reopened.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

const read = (name) => gunzipSync(readFileSync(new URL(`1/${name}.gz`, import.meta.url)));

export const readReleased = (name) => JSON.parse(read(name));

/** A scratch folder that holds a copy of the released file `name`. */
export function folderWithReleased(t, name) {
  const dir = mkdtempSync(path.join(tmpdir(), 'convoy-released-'));
  t.after(() => rmSync(dir, { recursive: true }));
  writeFileSync(path.join(dir, name), read(name));
  return dir;
}

const narrowedTo = (old, now) => {
  if (Array.isArray(old) && Array.isArray(now)) return now.map((item, index) => narrowedTo(old[index], item));
  if (!old || !now || typeof old !== 'object') return now;
  return Object.fromEntries(Object.keys(old).map((key) => [key, narrowedTo(old[key], now[key])]));
};

/** Every field of `old` has the same value in `now`, which may have more. */
export const assertKept = (now, old, message) => assert.deepEqual(narrowedTo(old, now), old, message);
