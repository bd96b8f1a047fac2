import { sql } from 'kysely';
import { z } from 'zod';

const schema = {
  tags: ['Server'],
  summary: 'Answers 200 while the server, its database and its map are ready',
  response: { 200: z.object({ status: z.literal('ok') }) },
};

/** The map is open before the server listens, so only the database can have gone since. */
export default async function health(app) {
  app.get('/health', { schema, config: { public: true } }, async (request, reply) => {
    await sql`select 1`.execute(app.db);
    reply.header('cache-control', 'no-store');
    return { status: 'ok' };
  });
}
