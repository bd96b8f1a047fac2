/** Why an action failed, in words for the user. `retryable` says that the same call may work later. */
export class ApiFailure extends Error {
  constructor({ code, message, reason, leftAt, fields, retryable = false, status, retryAfterMs }) {
    super(message);
    this.name = 'ApiFailure';
    this.code = code;
    this.reason = reason;
    this.leftAt = leftAt;
    this.fields = fields;
    this.retryable = retryable;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

const passing = (code, message) => new ApiFailure({ code, message, retryable: true });

export const offline = () => passing('offline', 'No connection. Check your signal and try again.');

export const timedOut = () => passing('timeout', 'The server is taking too long. Try again.');

export const signedOut = () => passing('signed_out', 'Sign in to continue.');

export const tokenLocked = () => passing('locked', 'Unlock the phone to continue.');

/** An answer that is not Convoy's: a proxy's error page, or a wifi login page in the server's place. */
function strangeAnswer(status) {
  if (status === 413) return { code: 'too_large', message: 'The request is too large.' };
  if (status >= 500)
    return { code: 'unavailable', message: 'The server is not answering. Try again.', retryable: true };
  const message =
    'Something other than the Convoy server answered. If this wifi has a login page, open it first.';
  return { code: 'strange_answer', message, retryable: true };
}

export function failureOfAnswer({ status, data, headers }) {
  if (typeof data?.error?.code !== 'string' || typeof data.error.message !== 'string') {
    return new ApiFailure({ status, ...strangeAnswer(status) });
  }
  const { code, message, reason, leftAt, fields } = data.error;
  return new ApiFailure({
    code,
    message,
    reason,
    leftAt,
    fields,
    status,
    // What was refused for its token is still wanted after the next sign-in.
    retryable: status >= 500 || status === 429 || code === 'unauthorized',
    retryAfterMs: Number(headers['retry-after']) * 1000 || undefined,
  });
}

/** Checks typed values by the server's own rule, and gives them clean or throws a message for each field. */
export function checkForm(schema, values) {
  const { data, error } = schema.safeParse(values);
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues) fields[path.join('.')] ??= message;
  throw new ApiFailure({ code: 'invalid_request', message: error.issues[0].message, fields });
}
