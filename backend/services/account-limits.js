const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;

const perNetwork = ({ network }) => network;
const perEmail = ({ email }) => email;
const perBoth = ({ email, network }) => `${email} ${network}`;

// An attempt that one rule refuses is not counted by those after it. So one network cannot fill memory with
// counters, and uses up only a share of an account's allowance: the owner can still sign in from another.
const RULES = {
  // A rally shares one venue's wifi, and a mobile carrier puts many phones behind one address.
  signUp: [{ key: perNetwork, max: 3000, windowMs: HOUR_MS }],
  // Sign-up tells whether an address has an account, so that answer is rationed like a wrong password.
  takenAddress: [
    { key: perNetwork, max: 100, windowMs: HOUR_MS },
    { key: perBoth, max: 10, windowMs: 15 * MINUTE_MS },
  ],
  signIn: [
    { key: perNetwork, max: 300, windowMs: 15 * MINUTE_MS },
    { key: perBoth, max: 10, windowMs: 15 * MINUTE_MS },
    { key: perEmail, max: 100, windowMs: HOUR_MS },
  ],
  requestCode: [
    { key: perNetwork, max: 600, windowMs: HOUR_MS },
    { key: perBoth, max: 5, windowMs: 15 * MINUTE_MS },
    { key: perBoth, max: 12, windowMs: 24 * HOUR_MS },
    { key: perEmail, max: 30, windowMs: 24 * HOUR_MS },
  ],
  verifyCode: [{ key: perNetwork, max: 300, windowMs: 15 * MINUTE_MS }],
  confirmPassword: [{ key: perEmail, max: 10, windowMs: 15 * MINUTE_MS }],
  exportAccount: [{ key: perEmail, max: 10, windowMs: HOUR_MS }],
};

async function forEachRule(action, caller, apply) {
  for (const [index, rule] of RULES[action].entries())
    await apply(`${action}.${index}`, rule.key(caller), rule);
}

/** Counts an attempt at `action` by `{email, network}`, and throws a 429 when it is one too many. */
export const countAttempt = (limits, action, caller) => forEachRule(action, caller, limits.hit);

export const forgiveAttempt = (limits, action, caller) => forEachRule(action, caller, limits.forgive);
