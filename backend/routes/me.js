import { passwordForm, profileForm } from '@convoy/core/schemas/account';
import { userAnswer } from '../schemas/account.js';
import { noContent } from '../schemas/common.js';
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
    (request) => profile.setPassword(request.user.id, request.sessionId, request.body),
  );

  app.delete(
    '/me',
    { schema: { tags, summary: 'Delete my account and all its records', response: noContent } },
    async (request, reply) => {
      await profile.remove(request.user.id);
      return reply.code(204).send();
    },
  );
}
