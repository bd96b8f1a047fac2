import { GPX_TYPE } from '@convoy/core/drives/gpx';
import { driveChanges } from '@convoy/core/schemas/drive';
import { z } from 'zod';
import { noContent } from '../schemas/common.js';
import * as schemas from '../schemas/drives.js';
import { idParams } from '../schemas/vehicles.js';
import { createDriveUpload } from '../services/drive-upload.js';
import { createDrives } from '../services/drives.js';

const { driveAnswer, pieceParams, uploadAnswer } = schemas;

const documented = (summary, answer, parts) => ({
  schema: { tags: ['Drives'], summary, response: answer ? { 200: answer } : noContent, ...parts },
});

export default async function driveRoutes(app) {
  const drives = createDrives(app);
  const upload = createDriveUpload(app);

  app.post(
    '/drives',
    documented('Upload a drive with its points, or announce one that comes in pieces', uploadAnswer, {
      body: schemas.newDrive,
    }),
    ({ user, body }) => upload.begin(user.id, body),
  );

  app.put(
    '/drives/:id/pieces/:number',
    documented('Upload one piece of a drive’s points', uploadAnswer, {
      params: pieceParams,
      body: schemas.newPiece,
    }),
    ({ user, params, body }) => upload.addPiece(user.id, params.id, params.number, body),
  );

  app.get(
    '/drives/:id/pieces/:number',
    documented('Read one piece of a drive’s points', schemas.pieceAnswer, {
      params: pieceParams,
      querystring: schemas.pieceQuery,
    }),
    ({ user, params, query }) => drives.readPiece(user.id, params.id, params.number, query.format),
  );

  app.get(
    '/drives',
    documented('List my drives, newest first', z.object({ drives: z.array(driveAnswer) }), {
      querystring: schemas.pageQuery,
    }),
    ({ user, query }) => drives.list(user.id, query),
  );

  app.get('/drives/:id', documented('Read a drive', driveAnswer, { params: idParams }), ({ user, params }) =>
    drives.read(user.id, params.id),
  );

  app.get(
    '/drives/:id/gpx',
    documented('Export a drive as a GPX file', null, {
      params: idParams,
      response: { 200: { content: { [GPX_TYPE]: { schema: z.string() } } } },
    }),
    async ({ user, params }, reply) => {
      const { fileName, stream } = await drives.gpx(user.id, params.id);
      return reply
        .type(GPX_TYPE)
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(stream);
    },
  );

  app.patch(
    '/drives/:id',
    documented('Rename a drive', driveAnswer, { params: idParams, body: driveChanges }),
    ({ user, params, body }) => drives.rename(user.id, params.id, body.title),
  );

  app.delete(
    '/drives/:id',
    documented('Delete a drive. Its distance stays in the fuel log', null, { params: idParams }),
    async ({ user, params }, reply) => {
      await drives.remove(user.id, params.id);
      return reply.code(204).send();
    },
  );
}
