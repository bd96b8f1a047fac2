function fingerprint(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

/**
 * Whose data it is. `key` names its files, and is short enough for a database name on the web. It differs per
 * user and server, unless the account has taken over the data of one that the server lost.
 */
export const ownerOf = ({ user, serverUrl, key }) => ({
  id: user.id,
  key: key ?? `${user.id.replace(/[^a-z\d]/gi, '').slice(0, 20)}_${fingerprint(serverUrl)}`,
});
