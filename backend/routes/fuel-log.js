import { z } from 'zod';
import { noContent } from '../schemas/common.js';
import * as schemas from '../schemas/vehicles.js';
import { createFuelLog } from '../services/fuel-log.js';

const { entryParams, idParams, refuelAnswer } = schemas;

const documented = (summary, parts) => ({
  schema: { tags: ['Fuel log'], summary, params: idParams, response: noContent, ...parts },
});

export default async function fuelLogRoutes(app) {
  const log = createFuelLog(app);
  const response = { 200: refuelAnswer };

  app.get(
    '/vehicles/:id/refuels',
    documented('List refuels, newest first', {
      response: { 200: z.object({ refuels: z.array(refuelAnswer) }) },
    }),
    async ({ user, params }, reply) =>
      reply.type('application/json').send(await log.refuelsAsJson(user.id, params.id)),
  );

  app.post(
    '/vehicles/:id/refuels',
    documented('Log a refuel', { body: schemas.newRefuel, response }),
    ({ user, params, body }) => log.addRefuel(user.id, params.id, body),
  );

  app.patch(
    '/vehicles/:id/refuels/:entryId',
    documented('Change a refuel', { params: entryParams, body: schemas.refuelChanges, response }),
    ({ user, params, body }) => log.editRefuel(user.id, params.id, params.entryId, body),
  );

  app.delete(
    '/vehicles/:id/refuels/:entryId',
    documented('Delete a refuel', { params: entryParams }),
    async ({ user, params }, reply) => {
      await log.removeRefuel(user.id, params.id, params.entryId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/vehicles/:id/corrections',
    documented('Say what the level really was at a time', { body: schemas.newCorrection }),
    async ({ user, params, body }, reply) => {
      await log.correctLevel(user.id, params.id, body);
      return reply.code(204).send();
    },
  );

  app.put(
    '/vehicles/:id/distances/:entryId',
    documented('Enter when a drive’s distance was covered, under the drive’s id', {
      params: entryParams,
      body: schemas.newDistance,
    }),
    async ({ user, params, body }, reply) => {
      await log.setDistance(user.id, params.id, params.entryId, body);
      return reply.code(204).send();
    },
  );
}
