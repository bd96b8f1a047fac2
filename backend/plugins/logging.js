import { redact } from '@convoy/core/privacy/redact';

/** Errors carry private values in extra properties (a failed row, a mail envelope), so only these are kept. */
const describeError = (error) => ({
  type: error?.name,
  code: error?.code,
  stack: redact(error?.stack ?? error),
});

export const loggerOptions = ({ logLevel }, stream) => ({
  level: logLevel,
  stream,
  base: undefined,
  serializers: {
    err: describeError,
    req: (request) => ({ method: request.method }),
  },
  hooks: {
    logMethod(parts, write) {
      const [first] = parts;
      const error = first instanceof Error ? first : first?.err;
      // Given no message, the logger would copy the error's own, unredacted.
      const withMessage = parts.length === 1 && error ? [first, String(error.message)] : parts;
      write.apply(
        this,
        withMessage.map((part) => (typeof part === 'string' ? redact(part) : part)),
      );
    },
  },
});
