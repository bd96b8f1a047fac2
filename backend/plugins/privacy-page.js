import { readFile } from 'node:fs/promises';
import { Marked } from 'marked';

const SOURCE = new URL('../../docs/privacy.md', import.meta.url);

const STYLE = `
  :root { color-scheme: light dark; }
  body { max-width: 46rem; margin: 0 auto; padding: 1rem 1.25rem 3rem; font: 1rem/1.55 system-ui, sans-serif;
    color: #19396f; background: #f7f2e8; }
  h1, h2 { font-family: Georgia, serif; line-height: 1.2; }
  h2 { margin-top: 2.25rem; }
  a { color: inherit; }
  table { display: block; overflow-x: auto; border-collapse: collapse; font-size: 0.875rem; }
  th, td { padding: 0.5rem 0.75rem 0.5rem 0; border-bottom: 1px solid #8885; text-align: left; vertical-align: top; }
  @media (prefers-color-scheme: dark) { body { color: #f7f2e8; background: #0c1730; } }`;

const markdown = new Marked({
  renderer: {
    // The manual's other pages are not served, so a link to one keeps only its words.
    link({ href, tokens }) {
      return /^(https?:|mailto:)/.test(href) ? false : this.parser.parseInline(tokens);
    },
  },
});

/** Serves docs/privacy.md as a page that needs no account and no script, as the app stores require. */
export default async function privacyPage(app) {
  const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy · Convoy</title>
<style>${STYLE}</style>
<main>${markdown.parse(await readFile(SOURCE, 'utf8'))}</main>
</html>`;

  app.get('/privacy', { schema: { hide: true }, config: { public: true } }, (request, reply) =>
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page),
  );
}
