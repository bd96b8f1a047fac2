export async function readRecords(sql, query, params = []) {
  return (await sql.getAllAsync(query, params)).map(({ record }) => JSON.parse(record));
}

export const readRecord = async (sql, query, params) => (await readRecords(sql, query, params))[0] ?? null;

export const readMark = (sql, name) =>
  readRecord(sql, 'SELECT value AS record FROM marks WHERE name = ?', [name]);

export const writeMark = (sql, name, value) =>
  sql.runAsync('INSERT OR REPLACE INTO marks VALUES (?, ?)', [name, JSON.stringify(value)]);
