import { ApiFailure } from '../api/failure.js';
import { findDrive, findPiece, setDriveState } from '../drives/drive-rows.js';
import { expectInPull, noteDeleted } from './marks.js';
import { allCalls, dropCall, isCreation, isQueued } from './outbox-rows.js';

const UPLOAD_TIMEOUT_MS = 60_000;
const FAILURES_MEANING_OUTAGE = 3;

const isDriveUpload = (call) => call.kind === 'drive' && isCreation(call);
const recordOf = ({ kind, id }) => `${kind}:${id}`;

/** Another phone has deleted the record, which the next pull will show. */
const isMoot = (call, { code }) => code === 'deleted' || (code === 'not_found' && !isCreation(call));

async function uploadDrive({ database, request }, id) {
  const drive = await database.read((sql) => findDrive(sql, id));
  if (!drive) return;
  const { missingPieces } = await request('post', '/drives', drive);
  for (const number of missingPieces) {
    const packed = await database.read((sql) => findPiece(sql, id, number));
    if (packed === null)
      throw new ApiFailure({ code: 'no_trace', message: 'Part of a drive is missing from this phone.' });
    await request('put', `/drives/${id}/pieces/${number}`, { packed }, { timeoutMs: UPLOAD_TIMEOUT_MS });
  }
  await database.write((sql) => setDriveState(sql, id, 'synced'));
}

async function markSent(sql, call) {
  if (call.method === 'delete') await noteDeleted(sql, call);
  else if (isCreation(call) && (await isQueued(sql, call.seq))) await expectInPull(sql, call);
  await dropCall(sql, call.seq);
}

export async function sendCall(link, call) {
  if (!(await link.database.read((sql) => isQueued(sql, call.seq)))) return;
  try {
    await (isDriveUpload(call)
      ? uploadDrive(link, call.id)
      : link.request(call.method, call.path, call.body));
  } catch (failure) {
    if (!isMoot(call, failure)) throw failure;
  }
  await link.database.write((sql) => markSent(sql, call));
  if (isDriveUpload(call)) await link.onUploaded();
}

// Vehicles go first since the rest name them. Then what has failed least, so that nothing waits behind
// a record that never goes through; and small before large.
function inSendingOrder(calls, failureCounts) {
  const failures = (call) => failureCounts.get(recordOf(call)) ?? 0;
  const pieceCounts = new Map(calls.filter(isDriveUpload).map((call) => [recordOf(call), call.pieceCount]));
  const size = (call) => pieceCounts.get(recordOf(call)) ?? 0;
  const is = (kind, call) => Number(call.kind === kind);
  return [...calls].sort(
    (a, b) =>
      is('vehicle', b) - is('vehicle', a) || failures(a) - failures(b) || size(a) - size(b) || a.seq - b.seq,
  );
}

/** Sends the outbox, each record's calls in order. Gives the failures, each with its call's `seq`. */
export async function push(link, failureCounts) {
  const calls = inSendingOrder(await link.database.read(allCalls), failureCounts);
  const failures = [];
  const stuck = new Set();
  const unknownVehicles = new Set();
  let failuresInARow = 0;
  for (const call of calls) {
    const record = recordOf(call);
    if (stuck.has(record) || unknownVehicles.has(call.vehicleId)) {
      stuck.add(record);
      continue;
    }
    try {
      await sendCall(link, call);
      failureCounts.delete(record);
      failuresInARow = 0;
    } catch (failure) {
      failures.push({ seq: call.seq, failure });
      stuck.add(record);
      failureCounts.set(record, (failureCounts.get(record) ?? 0) + 1);
      if (call.kind === 'vehicle' && isCreation(call)) unknownVehicles.add(call.id);
      if (failure.retryable && (failuresInARow += 1) >= FAILURES_MEANING_OUTAGE) break;
    }
  }
  return failures;
}
