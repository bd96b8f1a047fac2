/** Until the server has said whether the account still exists. */
export const SESSION_REFUSED = 'Your session has ended.';
export const SESSION_ENDED = 'Your session has ended. Sign in again: nothing on this phone is lost.';
export const ACCOUNT_DELETED = 'Your account and all its records are deleted.';

export const accountLost = (email) =>
  'The server no longer knows your account, perhaps because it was restored from a backup. ' +
  `Sign up again as ${email}, and this phone sends back your drives and vehicles.`;

export const PASSWORD_REMOVED =
  'This address had a password from before it was confirmed. To be safe, that password is removed and other ' +
  'devices are signed out.';
export const SIGNED_IN_BY_CODE =
  'You signed in with a code. If you have forgotten your password, replace it now.';
