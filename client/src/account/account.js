import {
  codeForm,
  codeRequestForm,
  passwordForm,
  profileForm,
  signInForm,
  signUpForm,
} from '@convoy/core/schemas/account';
import { ApiFailure, checkForm } from '../api/failure.js';
import { readServerUrl } from '../settings/server-url.js';
import { createSerialQueue } from '../serial-queue.js';
import { createSession } from './session.js';

const SIGN_OUT_TIMEOUT_MS = 3000;
const DELETE_TIMEOUT_MS = 60_000;

export const PASSWORD_REMOVED =
  'This address had a password from before it was confirmed. To be safe, it is removed and other devices ' +
  'are signed out. You can set a new password in Settings.';

const ignore = () => {};

export function createAccount({ device, api, settings }) {
  const session = createSession({ device, api, settings });
  const { store } = session;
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

  const enterBy = (path, form) => (values) =>
    enqueue(async () => {
      const body = checkForm(form, values);
      checkMayEnter(body.email);
      const answer = await api.post(path, body, { public: true });
      if (answer.token === api.token()) await session.confirm(answer.user);
      else await session.begin(answer, answer.passwordRemoved ? PASSWORD_REMOVED : null);
      return answer.user;
    });

  const editBy = (send, form) => async (values) => {
    const user = await send(checkForm(form, values));
    await enqueue(() => session.confirm(user));
    return user;
  };

  /** Picks up changes made on another device, renews the session, and finds out if it was revoked. */
  async function refresh() {
    const before = session.record();
    if (!before?.signedIn) return;
    const unlessOvertaken = (step) => enqueue(() => session.record() === before && step());
    try {
      const user = await api.get('/me');
      await unlessOvertaken(() => session.confirm(user));
    } catch (failure) {
      // The keychain, locked at the start, has turned out to hold no token.
      if (failure.code === 'signed_out') await unlessOvertaken(session.refuse);
      throw failure;
    }
  }
  const refreshQuietly = () => void refresh().catch(ignore);

  /** Works offline too. The token is then only erased, and its session expires by itself. */
  async function signOut() {
    checkMayLeave();
    await api.post('/auth/sign-out', undefined, { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(ignore);
    await session.end();
  }

  async function deleteAccount() {
    // A refused token shows that the deletion went through only if the token was good just before it.
    if (session.record()?.deletion !== 'asked') {
      await api.get('/me');
      await session.markDeletion('asked');
    }
    await api.delete('/me', undefined, { timeoutMs: DELETE_TIMEOUT_MS }).catch((failure) => {
      if (failure.code !== 'unauthorized') throw failure;
    });
    await session.wipe();
  }

  const subscriptions = [
    api.onRefused((token) => enqueue(() => api.token() === token && session.refuse()).catch(ignore)),
    device.appState.onChange((active) => active && refreshQuietly()),
    device.network.onChange((online) => online && refreshQuietly()),
  ];

  return {
    store,
    on: session.on,

    /** Reads the phone alone, so it works offline and while the keychain is locked. */
    restore: () => enqueue(session.restore).then(refreshQuietly),
    refresh,

    signUp: enterBy('/auth/sign-up', signUpForm),
    signIn: enterBy('/auth/sign-in', signInForm),
    verifyCode: enterBy('/auth/code/verify', codeForm),
    requestCode: async (email) =>
      api.post('/auth/code', checkForm(codeRequestForm, { email }), { public: true }),

    updateProfile: editBy((body) => api.patch('/me', body), profileForm),
    setPassword: editBy((body) => api.put('/me/password', body), passwordForm),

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

    dismissNotice: () => store.setState({ notice: null }),
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
