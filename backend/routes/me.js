import { Readable } from 'node:stream';
import { addressCodeForm, addressForm, passwordForm, profileForm } from '@convoy/core/schemas/account';
import { codeSentAnswer, userAnswer } from '../schemas/account.js';
import { noContent } from '../schemas/common.js';
import { countAttempt } from '../services/account-limits.js';
import { exportAccount } from '../services/export.js';
import { createProfile } from '../services/profile.js';

const tags = ['Account'];
const response = { 200: userAnswer };

export default async function meRoutes(app) {
  const profile = createProfile(app);

  app.get('/me', { schema: { tags, summary: 'Read my profile', response } }, (request) =>
    profile.read(request.user.id),
  );

  app.patch(
    '/me',
    { schema: { tags, summary: 'Change my name or units', body: profileForm, response } },
    (request) => profile.update(request.user.id, request.body),
  );

  app.put(
    '/me/password',
    { schema: { tags, summary: 'Set or change my password', body: passwordForm, response } },
    (request) => profile.setPassword(request, request.body),
  );

  app.post(
    '/me/email/code',
    {
      schema: {
        tags,
        summary: 'Send a code to the address that I want to change to',
        body: addressForm,
        response: { 200: codeSentAnswer },
      },
    },
    (request) => profile.requestAddressChange(request, request.body),
  );

  app.put(
    '/me/email',
    {
      schema: {
        tags,
        summary: 'Change my address, with the code that was sent to it',
        body: addressCodeForm,
        response,
      },
    },
    (request) => profile.changeAddress(request, request.body),
  );

  app.get(
    '/me/export',
    {
      schema: {
        tags,
        summary: 'Download all that my account holds: {user, vehicles, fuelEntries, trips, drives}',
      },
    },
    async (request, reply) => {
      const user = await profile.read(request.user.id);
      await countAttempt(app.limits, 'exportAccount', user);
      return reply
        .type('application/json')
        .header('content-disposition', 'attachment; filename="convoy-export.json"')
        .send(Readable.from(exportAccount(app.db, user), { objectMode: false }));
    },
  );

  app.delete(
    '/me',
    { schema: { tags, summary: 'Delete my account and all its records', response: noContent } },
    async (request, reply) => {
      await app.accountRemoval.remove(request.user.id);
      return reply.code(204).send();
    },
  );
}
