import assert from 'node:assert';
import { readdir } from 'node:fs/promises';
import accountShare from './account-share.js';
import authentication from './authentication.js';

const ROUTES_DIR = new URL('../routes/', import.meta.url);

/** Every file in routes/, behind the session check. */
export default async function api(app) {
  // Many HTTP clients label a call as JSON even when it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  // The permission tests go by the OpenAPI document, so no route may stay out of it.
  app.addHook('onRoute', ({ url, schema }) =>
    assert(!schema?.hide, `${url} is hidden from the API document`),
  );
  await app.register(authentication);
  await app.register(accountShare);
  const files = (await readdir(ROUTES_DIR)).filter((file) => file.endsWith('.js')).sort();
  for (const file of files) await app.register(import(new URL(file, ROUTES_DIR)));
}
