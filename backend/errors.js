/** A refusal that the caller is told about, as `{error: {code, message, reason?, leftAt?, fields?}}`. */
export class ApiError extends Error {
  constructor(status, code, message, { reason, leftAt, fields, retryAfterS, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.reason = reason;
    this.leftAt = leftAt;
    this.fields = fields;
    this.retryAfterS = retryAfterS;
  }
}

export const unauthorized = () => new ApiError(401, 'unauthorized', 'Sign in to continue.');

/** A mistake in how the server is set up. The command prints its message with no stack. */
export class SetupError extends Error {
  name = 'SetupError';
}
