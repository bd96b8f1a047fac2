import { sql } from 'kysely';
import { z } from 'zod';
import { hasRoom } from '../db/disk-full.js';
import { ApiError } from '../errors.js';

const PROBE_EVERY_MS = 10_000;
const DISK_FULL = 'The database’s disk is full. Reads, positions and voice work, but nothing can be saved.';

const schema = {
  tags: ['Server'],
  summary: 'Answers 200 while the server, its database and its map are ready, and the disk has room',
  response: { 200: z.object({ status: z.literal('ok') }) },
};

/** The map is open before the server listens, so only the database can have failed since. */
export default async function health(app) {
  let probe = { at: -Infinity };

  // Anyone may call, so only a write that failed is tried again at once.
  async function diskHasRoom() {
    const now = app.clock.now();
    if (Math.abs(now - probe.at) >= PROBE_EVERY_MS) probe = { at: now, result: hasRoom(app.db) };
    let isWritable = false;
    try {
      return (isWritable = await probe.result);
    } finally {
      if (!isWritable) probe.at = -Infinity;
    }
  }

  app.get('/health', { schema, config: { public: true } }, async (request, reply) => {
    await sql`select 1`.execute(app.db);
    if (!(await diskHasRoom())) throw new ApiError(503, 'disk_full', DISK_FULL);
    reply.header('cache-control', 'no-store');
    return { status: 'ok' };
  });
}
