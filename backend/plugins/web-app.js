import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import fp from 'fastify-plugin';
import { ApiError } from '../errors.js';

const HAS_CONTENT_HASH = /[.-][\da-f]{32}(@\dx)?\.\w+$/;
const NOT_A_SCREEN = /^\/(api|docs|socket\.io|\.well-known)(\/|$)|\.\w+$/;

const isScreen = (request) =>
  ['GET', 'HEAD'].includes(request.method) && !NOT_A_SCREEN.test(request.url.split('?')[0]);

function setHeaders(reply, file) {
  reply.header(
    'cache-control',
    HAS_CONTENT_HASH.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
  // iOS wants this file, which lets invite links open the app, as JSON although it has no extension.
  if (file.endsWith('apple-app-site-association')) reply.type('application/json');
}

export const hasWebApp = ({ webDir }) => existsSync(path.join(webDir, 'index.html'));

/** Serves the web export. An address that is no file, such as /join/CODE, is a screen of the app. */
export default fp(async (app) => {
  const built = hasWebApp(app.config);
  if (built) {
    await app.register(fastifyStatic, {
      root: app.config.webDir,
      cacheControl: false,
      setHeaders,
    });
  }

  app.setNotFoundHandler(async (request, reply) => {
    if (!isScreen(request)) throw new ApiError(404, 'not_found', 'There is nothing at this address.');
    if (!built)
      throw new ApiError(404, 'no_web_app', 'The web app is not built. Run "npm start" to build it.');
    return reply.sendFile('index.html');
  });
});
