import { z } from 'zod';
import { noContent } from '../schemas/common.js';
import { idParams, newVehicle, vehicleAnswer, vehicleChanges } from '../schemas/vehicles.js';
import { createVehicles } from '../services/vehicles.js';

const documented = (summary, parts) => ({
  schema: { tags: ['Vehicles'], summary, response: { 200: vehicleAnswer }, ...parts },
});

export default async function vehicleRoutes(app) {
  const vehicles = createVehicles(app);

  app.get(
    '/vehicles',
    documented('List my vehicles', { response: { 200: z.object({ vehicles: z.array(vehicleAnswer) }) } }),
    ({ user }) => vehicles.list(user.id),
  );

  app.post('/vehicles', documented('Add a vehicle', { body: newVehicle }), ({ user, body }) =>
    vehicles.create(user.id, body),
  );

  app.get(
    '/vehicles/:id',
    documented('Read a vehicle, with its level and learned consumption', { params: idParams }),
    ({ user, params }) => vehicles.read(user.id, params.id),
  );

  app.patch(
    '/vehicles/:id',
    documented('Change a vehicle', { params: idParams, body: vehicleChanges }),
    ({ user, params, body }) => vehicles.update(user.id, params.id, body),
  );

  app.delete(
    '/vehicles/:id',
    documented('Delete a vehicle and its fuel log, keeping its drives', {
      params: idParams,
      response: noContent,
    }),
    async ({ user, params }, reply) => {
      await vehicles.remove(user.id, params.id);
      return reply.code(204).send();
    },
  );
}
