import { INVITE_CODE_LENGTH, normaliseInviteCode } from '@convoy/core/trip/invite-code';
import { readServerUrl } from '../settings/server-url.js';

const LINK = /\b(?:(https?:\/\/\S+?)\/|convoy:\/\/\/?)join\/([a-z\d%-]+)\/?(?:\?([^\s#]*))?/i;
const CODE = new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`);

export const inviteLink = (serverUrl, code) => `${serverUrl}/join/${code}`;

/** Finds an invite link in `text`, which may be a whole pasted message. Null when it holds none. */
export function parseInviteLink(text) {
  const match = LINK.exec(text);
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
