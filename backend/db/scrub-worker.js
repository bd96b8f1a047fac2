import { parentPort, workerData as file } from 'node:worker_threads';
import { openSqlite } from './sqlite.js';

const database = openSqlite(file);
const startedAt = performance.now();
database.exec('vacuum');
database.pragma('user_version = 0');
database.pragma('wal_checkpoint(truncate)');
database.close();
parentPort.postMessage(performance.now() - startedAt);
