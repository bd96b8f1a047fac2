import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { systemClock } from './clock.js';
import { createCluster } from './cluster/cluster.js';
import { openDatabase } from './db/database.js';
import { createScrubber } from './db/scrubber.js';
import { createMailer } from './mail/mailer.js';
import api from './plugins/api.js';
import apiDocs from './plugins/api-docs.js';
import appLinks from './plugins/app-links.js';
import connectionLimits from './plugins/connection-limits.js';
import { handleError } from './plugins/error-handler.js';
import headers from './plugins/headers.js';
import health from './plugins/health.js';
import housekeeping from './plugins/housekeeping.js';
import { loggerOptions } from './plugins/logging.js';
import privacyPage from './plugins/privacy-page.js';
import webApp from './plugins/web-app.js';
import relay from './relay/plugin.js';
import { createLimits } from './services/limits.js';
import { createSessions } from './services/sessions.js';

export const MAX_BODY_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

async function connectStores(app) {
  app.decorate('db', await openDatabase(app.config, app.log));
  app.addHook('onClose', () => app.db.destroy());
  app.decorate('scrubber', createScrubber(app));
  app.addHook('onClose', () => app.scrubber.close());
  app.decorate('cluster', createCluster({ redisUrl: app.config.redisUrl, log: app.log, clock: app.clock }));
  app.addHook('onClose', () => app.cluster.close());
  app.decorate('limits', createLimits(app));
  app.decorate('sessions', createSessions(app));
}

async function registerPlugins(app) {
  await app.register(connectionLimits);
  await app.register(headers);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(apiDocs);
  await app.register(housekeeping);
  await app.register(relay);
  await app.register(health);
  await app.register(api, { prefix: '/api/v1' });
  await app.register(appLinks);
  await app.register(privacyPage);
  await app.register(webApp);
}

/** The whole server, not yet listening. `config` comes from readConfig. */
export async function buildApp({
  config,
  roads,
  clock = systemClock,
  mailer = createMailer(config),
  logStream,
}) {
  const app = Fastify({
    logger: loggerOptions(config, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy.length > 0 && config.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    pluginTimeout: 60_000,
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  for (const [name, value] of Object.entries({ config, roads, clock, mailer })) app.decorate(name, value);

  try {
    await connectStores(app);
    await registerPlugins(app);
    return app;
  } catch (error) {
    await app.close();
    throw error;
  }
}
