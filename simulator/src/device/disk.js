import Database from 'better-sqlite3';

/** What a phone keeps when its app is killed, held in memory. */
export const createDisk = () => ({ prefs: new Map(), secrets: new Map(), databases: new Map() });

// A killed process neither finishes nor fails what it had started.
const never = () => new Promise(() => {});

const whileAlive = (isAlive, methods) =>
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      async (...args) => (isAlive() ? method(...args) : never()),
    ]),
  );

const keyValueStore = (map) => ({
  get: (key) => map.get(key) ?? null,
  set: (key, value) => void map.set(key, value),
  remove: (key) => void map.delete(key),
});

function toBindable(value) {
  if (typeof value === 'boolean') return Number(value);
  return value ?? null;
}

// expo-sqlite takes values one by one, as an array, or as an object whose keys keep their prefix.
function bindings(params) {
  const [first] = params;
  if (params.length === 1 && first?.constructor === Object) {
    return Object.fromEntries(Object.entries(first).map(([key, value]) => [key.slice(1), toBindable(value)]));
  }
  return (Array.isArray(first) ? first : params).map(toBindable);
}

function expoSqliteApi(db, isAlive) {
  let closed = false;
  const statements = new Map();
  const opened = () => {
    if (closed) throw new Error('Access to closed resource');
    return db;
  };
  const prepare = (sql) => {
    opened();
    if (!statements.has(sql)) statements.set(sql, db.prepare(sql));
    return statements.get(sql);
  };
  const api = whileAlive(isAlive, {
    execAsync: (sql) => void opened().exec(sql),
    runAsync(sql, ...params) {
      const { changes, lastInsertRowid } = prepare(sql).run(bindings(params));
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    getAllAsync: (sql, ...params) => prepare(sql).all(bindings(params)),
    getFirstAsync: (sql, ...params) => prepare(sql).get(bindings(params)) ?? null,
    // Not exclusive, as in expo-sqlite: other statements fall inside it, and a second BEGIN fails.
    async withTransactionAsync(task) {
      try {
        await api.execAsync('BEGIN');
        await task();
        await api.execAsync('COMMIT');
      } catch (error) {
        await api.execAsync('ROLLBACK');
        throw error;
      }
    },
    closeAsync() {
      closed = true;
    },
  });
  return api;
}

/** The device's `prefs`, `secrets` and `database` on a disk, for one run of the app. */
export function mountDisk(disk) {
  let alive = true;
  let keychainLocked = false;
  const isAlive = () => alive;
  const secrets = keyValueStore(disk.secrets);

  return {
    prefs: whileAlive(isAlive, keyValueStore(disk.prefs)),
    secrets: {
      ...whileAlive(isAlive, {
        ...secrets,
        get(key) {
          if (keychainLocked) throw new Error('User interaction is not allowed.');
          return secrets.get(key);
        },
      }),
      setLocked(locked) {
        keychainLocked = locked;
      },
    },
    database: whileAlive(isAlive, {
      open(name) {
        if (!disk.databases.has(name)) disk.databases.set(name, new Database(':memory:'));
        return expoSqliteApi(disk.databases.get(name), isAlive);
      },
      remove: (name) => void disk.databases.delete(name),
    }),
    unmount() {
      alive = false;
      for (const db of disk.databases.values()) if (db.inTransaction) db.exec('ROLLBACK');
    },
  };
}
