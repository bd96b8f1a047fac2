import { codeForm, codeRequestForm, signInForm, signUpForm } from '@convoy/core/schemas/account';
import { bearerToken } from '../plugins/authentication.js';
import {
  codeSentAnswer,
  codeSessionAnswer,
  sessionAnswer,
  statusAnswer,
  statusQuestion,
} from '../schemas/account.js';
import { noContent } from '../schemas/common.js';
import { createCodeSignIn } from '../services/code-sign-in.js';
import { createPasswordSignIn } from '../services/password-sign-in.js';

const tags = ['Account'];

const openToAll = (summary, body, answer) => ({
  config: { public: true },
  bodyLimit: 4096,
  schema: { tags, summary, body, response: { 200: answer } },
});

export default async function authRoutes(app) {
  const passwords = createPasswordSignIn(app);
  const codes = createCodeSignIn(app);

  app.post('/auth/sign-up', openToAll('Make an account', signUpForm, sessionAnswer), (request) =>
    passwords.signUp(request.body, request.network),
  );

  app.post('/auth/sign-in', openToAll('Sign in by password', signInForm, sessionAnswer), (request) =>
    passwords.signIn(request.body, request.network),
  );

  app.post('/auth/code', openToAll('Send a one-time code', codeRequestForm, codeSentAnswer), (request) =>
    codes.requestCode(request.body, request.network),
  );

  app.post(
    '/auth/code/verify',
    openToAll('Sign in, sign up or prove an address by code', codeForm, codeSessionAnswer),
    (request) => codes.verifyCode(request.body, request.network, bearerToken(request)),
  );

  app.post(
    '/auth/status',
    openToAll('Ask what became of an account whose session has ended', statusQuestion, statusAnswer),
    async ({ body }) => ({ status: await app.accountRemoval.statusOf(body.userId) }),
  );

  app.post(
    '/auth/sign-out',
    { schema: { tags, summary: 'End this session', response: noContent } },
    async (request, reply) => {
      await app.sessions.revoke(request.sessionId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/sign-out-everywhere',
    { schema: { tags, summary: 'End every session of this account', response: noContent } },
    async (request, reply) => {
      await app.sessions.revokeAllOf(request.user.id);
      return reply.code(204).send();
    },
  );
}
