import { readFile } from 'node:fs/promises';
import path from 'node:path';

const PAGE_SCRIPT = new URL('../page/visitor.js', import.meta.url);

const asAttribute = (text) => text.replaceAll('&', '&amp;').replaceAll('"', '&quot;');

/** Serves the web app at /demo with a script in front that seats the visitor. `demo()` resolves to the trip. */
export function addVisitorRoutes(app, demo) {
  const uncached = { onRequest: async (request, reply) => void reply.header('cache-control', 'no-store') };

  app.get('/demo', uncached, async (request, reply) => {
    const page = await readFile(path.join(app.config.webDir, 'index.html'), 'utf8');
    const storage = await (await demo()).seatVisitor(`${request.protocol}://${request.host}`);
    const script = `<script src="/demo/visitor.js" data-storage="${asAttribute(JSON.stringify(storage))}"></script>`;
    return reply.type('text/html').send(page.replace('</head>', () => `${script}</head>`));
  });
  app.get('/demo/visitor.js', uncached, async (request, reply) =>
    reply.type('text/javascript').send(await readFile(PAGE_SCRIPT)),
  );
  app.get('/demo/fix', uncached, async () => (await demo()).visitorFix());
}
