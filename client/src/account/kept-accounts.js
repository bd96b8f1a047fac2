import { savedValue } from '../storage/saved-value.js';
import { ownerOf } from './owner.js';

/** The accounts that have left this phone with data still on it, each `{serverUrl, user: {id, email}, key}`. */
export function createKeptAccounts(device) {
  const saved = savedValue(device.prefs, 'kept-accounts');
  let accounts = [];

  const without = (account) => accounts.filter(({ key }) => key !== ownerOf(account).key);

  function keep(next) {
    accounts = next;
    return accounts.length > 0 ? saved.write(accounts) : saved.erase();
  }

  return {
    load: async () => void (accounts = (await saved.read()) ?? []),
    on: (serverUrl) => accounts.filter((account) => account.serverUrl === serverUrl),
    remove: (account) => keep(without(account)),
    add(account) {
      const { id, email } = account.user;
      return keep([
        ...without(account),
        { serverUrl: account.serverUrl, user: { id, email }, key: ownerOf(account).key },
      ]);
    },
  };
}
