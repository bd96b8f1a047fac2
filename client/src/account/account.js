import {
  addressCodeForm,
  codeForm,
  passwordForm,
  profileForm,
  signInForm,
  signUpForm,
} from '@convoy/core/schemas/account';
import { ApiFailure, checkForm } from '../api/failure.js';
import { readServerUrl } from '../settings/server-url.js';
import { createSerialQueue } from '../serial-queue.js';
import { createCodes } from './codes.js';
import { PASSWORD_REMOVED, SIGNED_IN_BY_CODE } from './notices.js';
import { createSession } from './session.js';

const SIGN_OUT_TIMEOUT_MS = 3000;
const DELETE_TIMEOUT_MS = 60_000;

const ignore = () => {};

const noticeAfterCode = ({ passwordRemoved, user }) =>
  passwordRemoved ? PASSWORD_REMOVED : user.hasPassword ? SIGNED_IN_BY_CODE : null;

export function createAccount({ device, api, settings }) {
  const session = createSession({ device, api, settings });
  const { store } = session;
  const codes = createCodes({ device, api });
  const signOutBlockers = new Set();
  const enqueue = createSerialQueue();

  const reasonToStay = () => [...signOutBlockers].map((blocker) => blocker()).find(Boolean);

  function checkMayLeave() {
    const message = reasonToStay();
    if (message) throw new ApiFailure({ code: 'drive_active', message });
  }

  /** Another account would close the data that a drive is still recording into. */
  function checkMayEnter(email) {
    const last = session.record()?.user.email;
    if (last && last !== email && reasonToStay()) {
      const message = `A drive is still recording for ${last}. Sign in with that address to finish it.`;
      throw new ApiFailure({ code: 'drive_active', message });
    }
  }

  const statusOf = async ({ id }) =>
    (await api.post('/auth/status', { userId: id }, { public: true })).status;

  /** The phone erases an account only on the server's word that it is deleted. */
  async function settleEndedSessions() {
    for (const { user } of session.withoutSession()) {
      const status = await statusOf(user).catch(() => null);
      await enqueue(() => session.settle(user.id, status));
    }
  }

  /** An account of this address that has data on the phone, and that the server has lost. */
  async function findLostAccount(email) {
    for (const { user } of session.withoutSession()) {
      if (user.email === email && (await statusOf(user)) === 'unknown') return user.id;
    }
  }

  const enterBy =
    (path, form, noticeAfter = () => null) =>
    (values) =>
      enqueue(async () => {
        const body = checkForm(form, values);
        checkMayEnter(body.email);
        const lostId = await findLostAccount(body.email);
        const answer = await api.post(path, body, { public: true });
        if (answer.token === api.token()) await session.updateUser(answer.user);
        else await session.begin(answer, { notice: noticeAfter(answer), lostId });
        await codes.forget();
        return answer.user;
      });

  const editBy = (send, form) => async (values) => {
    const user = await send(checkForm(form, values));
    await enqueue(() => session.updateUser(user));
    return user;
  };

  async function refreshUser() {
    const before = session.record();
    if (!before?.signedIn) return;
    const unlessOvertaken = (step) => enqueue(() => session.record() === before && step());
    try {
      const user = await api.get('/me');
      await unlessOvertaken(() => session.updateUser(user));
    } catch (failure) {
      // The keychain, locked at the start, has turned out to hold no token.
      if (failure.code === 'signed_out') await unlessOvertaken(session.refuse);
      throw failure;
    }
  }

  /** Picks up changes made on another device, renews the session, and finds out if it or an account has ended. */
  const refresh = () => refreshUser().finally(settleEndedSessions);
  const refreshQuietly = () => void refresh().catch(ignore);

  /** Works offline too. The token is then only erased, and its session expires by itself. */
  async function signOut() {
    checkMayLeave();
    await api.post('/auth/sign-out', undefined, { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(ignore);
    await session.end();
  }

  async function deleteAccount() {
    await api.delete('/me', undefined, { timeoutMs: DELETE_TIMEOUT_MS }).catch((failure) => {
      if (failure.reason === 'account_deleted') return;
      // Only the answer may have been lost.
      refreshQuietly();
      throw failure;
    });
    await session.wipe();
  }

  const subscriptions = [
    session.on('closing', codes.forget),
    api.onRefused((token) =>
      enqueue(() => api.token() === token && session.refuse())
        .finally(settleEndedSessions)
        .catch(ignore),
    ),
    device.appState.onChange((active) => active && refreshQuietly()),
    device.network.onChange((online) => online && refreshQuietly()),
  ];

  return {
    store,
    on: session.on,

    /** Reads the phone alone, so it works offline and while the keychain is locked. */
    restore: () => enqueue(() => codes.restore().then(session.restore)).then(refreshQuietly),
    refresh,

    signUp: enterBy('/auth/sign-up', signUpForm),
    signIn: enterBy('/auth/sign-in', signInForm),
    verifyCode: enterBy('/auth/code/verify', codeForm, noticeAfterCode),
    requestCode: codes.request,
    codes,

    updateProfile: editBy((body) => api.patch('/me', body), profileForm),
    setPassword: editBy((body) => api.put('/me/password', body), passwordForm),
    changeAddress: editBy(async (body) => {
      const user = await api.put('/me/email', body);
      await codes.forget();
      return user;
    }, addressCodeForm),

    signOut: () => enqueue(signOut),
    signOutEverywhere: () =>
      enqueue(async () => {
        checkMayLeave();
        await api.post('/auth/sign-out-everywhere');
        await session.end();
      }),
    deleteAccount: () => enqueue(deleteAccount),

    changeServer: (typed) =>
      enqueue(async () => {
        const serverUrl = readServerUrl(typed);
        if (serverUrl === settings.store.getState().serverUrl) return;
        await signOut();
        await settings.update({ serverUrl });
      }),

    /** `reason()` gives a sentence while signing out must wait, and null otherwise. */
    blockSignOut(reason) {
      signOutBlockers.add(reason);
      return () => signOutBlockers.delete(reason);
    },

    dismissNotice: () => enqueue(session.dismissNotice).catch(ignore),
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
