import { ownerOf } from '@convoy/client/account/owner';
import Database from 'better-sqlite3';

/** A released phone's disk, as if its server had always been at `serverUrl`. */
export function diskFor(phone, serverUrl) {
  const { user } = JSON.parse(new Map(phone.prefs).get('account'));
  const [oldKey, newKey] = [phone.serverUrl, serverUrl].map((url) => ownerOf({ user, serverUrl: url }).key);
  const moved = (text) => text.replaceAll(phone.serverUrl, serverUrl).replaceAll(oldKey, newKey);
  const opened = (base64) => new Database(Buffer.from(base64, 'base64'));
  return {
    prefs: new Map(phone.prefs.map((pair) => pair.map(moved))),
    secrets: new Map(phone.secrets),
    databases: new Map(phone.databases.map(([name, base64]) => [moved(name), opened(base64)])),
  };
}
