// The outbox holds the calls that the server has yet to get, each written in the same transaction as the
// change that it reports. A call is `{kind, id, vehicleId, method, path, body}`; `kind` and `id` name its record.

const toCall = ({ seq, record }) => ({ seq, ...JSON.parse(record) });

export const isCreation = ({ method }) => method === 'post' || method === 'put';

export const queueCall = (sql, call) =>
  sql.runAsync('INSERT INTO outbox (kind, id, vehicle_id, record) VALUES (?, ?, ?, ?)', [
    call.kind,
    call.id,
    call.vehicleId ?? null,
    JSON.stringify(call),
  ]);

export const allCalls = async (sql) =>
  (await sql.getAllAsync('SELECT seq, record FROM outbox ORDER BY seq')).map(toCall);

export async function callsFor(sql, kind, id) {
  const query = 'SELECT seq, record FROM outbox WHERE kind = ? AND id = ? ORDER BY seq';
  return (await sql.getAllAsync(query, [kind, id])).map(toCall);
}

export const isQueued = async (sql, seq) =>
  Boolean(await sql.getFirstAsync('SELECT 1 FROM outbox WHERE seq = ?', [seq]));

export const hasQueuedCalls = async (sql) => Boolean(await sql.getFirstAsync('SELECT 1 FROM outbox LIMIT 1'));

export const dropCall = (sql, seq) => sql.runAsync('DELETE FROM outbox WHERE seq = ?', [seq]);

export const dropCallsFor = (sql, kind, id) =>
  sql.runAsync('DELETE FROM outbox WHERE kind = ? AND id = ?', [kind, id]);

export const dropFuelLogCalls = (sql, vehicleId) =>
  sql.runAsync("DELETE FROM outbox WHERE vehicle_id = ? AND kind != 'drive'", [vehicleId]);
