import { createListeners } from '../listeners.js';

/** The token in use. It is bound to the server that issued it, and is never given out for another. */
export function createCredentials(serverUrl) {
  const refusalListeners = createListeners();
  let held = null;

  const current = () => (held?.serverUrl === serverUrl() ? held : null);
  const hold = (source) => void (held = source && { ...source, serverUrl: serverUrl() });

  /** Resolves to null with no session, and rejects while the keychain is locked. */
  async function readToken() {
    const session = current();
    if (session && !session.token) session.token = await session.read();
    return session === current() ? (session?.token ?? null) : null;
  }

  return {
    readToken,

    /** The token, if it is at hand. If the keychain was locked, this tries it again for the next caller. */
    token() {
      if (!current()?.token) readToken().catch(() => {});
      return current()?.token ?? null;
    },

    setToken: (token) => hold(token ? { token } : null),

    /** For a session whose token is in the keychain: `read` is called until it gives the token. */
    setTokenReader: (read) => hold({ read }),

    /** Says that the server refused `token`. A missing or an earlier token's refusal means nothing. */
    reportRefused(token) {
      if (token && token === current()?.token) refusalListeners.tell(token);
    },

    onRefused: refusalListeners.add,
  };
}
