// A browser has no keychain. The server's content security policy keeps other scripts off the page.
export const secrets = {
  get: async (key) => window.localStorage.getItem(key),
  set: async (key, value) => window.localStorage.setItem(key, value),
  remove: async (key) => window.localStorage.removeItem(key),
};
