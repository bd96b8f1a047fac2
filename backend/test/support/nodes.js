import { randomUUID } from 'node:crypto';
import {
  createPostgresDatabase,
  needsPostgres,
  needsRedis,
  startRedis,
} from '../../../test-support/services.js';
import { until } from '../../../simulator/test/support/until.js';
import { startTestServer } from './server.js';

export const needsNodes = () => needsPostgres() || needsRedis();

/** Resolves once each node has heard all that the others had sent it, waiting for a broken link to heal. */
export async function crossNodes(servers) {
  const topic = randomUUID();
  const heard = new Set();
  const subscriptions = servers.map(({ app }, index) => app.cluster.subscribe(topic, () => heard.add(index)));
  await until(() => {
    for (const { app } of servers) app.cluster.tellOthers(topic, {});
    return heard.size === servers.length;
  });
  for (const { cancel } of subscriptions) cancel();
}

/** Two nodes in this process, on a PostgreSQL database and a Redis of their own. */
export async function startTwoNodes(t, options) {
  const [database, redis] = await Promise.all([createPostgresDatabase(), startRedis()]);
  const settings = { databaseUrl: database.url, redisUrl: redis.url, ...options };
  const servers = await Promise.all([startTestServer(null, settings), startTestServer(null, settings)]);
  t.after(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await Promise.all([database.drop(), redis.stop()]);
  });

  // Redis expires a lease in real time, which a manual clock on a busy machine would not keep up with.
  for (const { cluster } of options?.clock ? servers.map(({ app }) => app) : []) {
    for (const name of ['takeLease', 'renewLease']) {
      const inRedis = cluster[name];
      cluster[name] = (key, holder) => inRedis(key, holder, 600_000);
    }
  }
  return { servers, redis };
}
