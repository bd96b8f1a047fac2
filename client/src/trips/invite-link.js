import { INVITE_CODE_LENGTH, normaliseInviteCode } from '@convoy/core/trip/invite-code';
import { readServerUrl } from '../settings/server-url.js';

const LINK = /\b(?:(https?:\/\/\S+?)\/|convoy:\/\/\/?)join\/([a-z\d%-]+)\/?(?:\?([^\s#]*))?/gi;
const CODE = new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`);

export const inviteLink = (serverUrl, code) => `${serverUrl}/join/${code}`;

/** The same invite as a link that only the installed app opens. */
export const appInviteLink = (serverUrl, code) =>
  `convoy://join/${code}?server=${encodeURIComponent(serverUrl)}`;

export const inviteMessage = (serverUrl, { name, inviteCode }) =>
  `Join “${name}” on Convoy with the code ${inviteCode}: ${inviteLink(serverUrl, inviteCode)}`;

/** Also true of a link that was cut short or garbled on its way. */
export const looksLikeInviteLink = (text) => /\/join(\/|$)/i.test(text);

/** Finds an invite link in `text`, which may be a whole pasted message. Null when it holds none. */
export function parseInviteLink(text) {
  // The last one, since the trip's name comes before it and could look like a link.
  const match = [...text.matchAll(LINK)].at(-1);
  if (!match) return null;
  const [, webServer, typedCode, query = ''] = match;
  try {
    const code = normaliseInviteCode(decodeURIComponent(typedCode));
    const server = webServer ?? decodeURIComponent(/(?:^|&)server=([^&]*)/.exec(query)?.[1] ?? '');
    return CODE.test(code) ? { code, serverUrl: server ? readServerUrl(server) : null } : null;
  } catch {
    return null;
  }
}
