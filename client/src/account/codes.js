import { addressForm, CODE_LIFETIME_MINUTES, codeRequestForm } from '@convoy/core/schemas/account';
import { createStore } from 'zustand/vanilla';
import { checkForm } from '../api/failure.js';
import { savedValue } from '../storage/saved-value.js';

/**
 * Asks for one-time codes, and remembers the one that is on its way, so that it can be entered after its screen
 * has closed or the app has restarted. `awaited` is `{purpose: 'signIn' | 'newAddress', email, delivery,
 * expiresAt, inviteCode?}`, with the time in epoch milliseconds.
 */
export function createCodes({ device, api }) {
  const store = createStore(() => ({ awaited: null }));
  const saved = savedValue(device.prefs, 'awaited-code');

  const isFresh = (awaited) => awaited?.expiresAt > device.clock.now();

  function keep(awaited) {
    store.setState({ awaited });
    return awaited ? saved.write(awaited) : saved.erase();
  }

  async function send(path, body, options, details) {
    const answer = await api.post(path, body, options);
    const expiresAt = device.clock.now() + CODE_LIFETIME_MINUTES * 60_000;
    await keep({ ...details, email: body.email, delivery: answer.delivery, expiresAt });
    return answer;
  }

  const request = async (email, inviteCode) =>
    send(
      '/auth/code',
      checkForm(codeRequestForm, { email }),
      { public: true },
      { purpose: 'signIn', inviteCode },
    );

  return {
    store,
    request,
    requestForNewAddress: async (values) =>
      send('/me/email/code', checkForm(addressForm, values), {}, { purpose: 'newAddress' }),

    /** A new code would void the one in the user's mailbox, so this asks only if none is on its way. */
    async requestUnlessSent(typed, inviteCode) {
      const { email } = checkForm(codeRequestForm, { email: typed });
      const { awaited } = store.getState();
      const isSent = isFresh(awaited) && awaited.purpose === 'signIn' && awaited.email === email;
      await (isSent ? keep({ ...awaited, inviteCode }) : request(email, inviteCode));
    },

    forget: () => keep(null),

    async restore() {
      const awaited = await saved.read();
      if (awaited) await keep(isFresh(awaited) ? awaited : null);
    },
  };
}
