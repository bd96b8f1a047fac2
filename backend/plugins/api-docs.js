import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import fp from 'fastify-plugin';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { errorAnswer } from '../schemas/common.js';
import { description, version } from '../version.js';

/** Adds what is true of every route: whether it needs a token, and the shape of its errors. */
function describeRoute({ schema = {}, ...document }) {
  return jsonSchemaTransform({
    ...document,
    schema: {
      ...schema,
      security: document.route.config?.public ? [] : [{ bearer: [] }],
      response: { ...schema.response, default: errorAnswer },
    },
  });
}

export default fp(async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Convoy', version, description },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  });
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    theme: { title: 'Convoy API' },
    uiConfig: { layout: 'BaseLayout' },
  });
});
