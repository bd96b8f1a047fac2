import { isDiskFull } from '../db/disk-full.js';
import { ApiError } from '../errors.js';

const MAX_FIELDS = 20;

const REFUSED_BY_FRAMEWORK = {
  400: ['invalid_request', 'The request could not be read. Send valid JSON to a valid address.'],
  403: ['not_found', 'There is nothing at this address.', 404],
  404: ['not_found', 'There is nothing at this address.'],
  413: ['too_large', 'The request is too large.'],
  415: ['unsupported_media_type', 'Send the body as application/json.'],
};

// Network errors, PostgreSQL's connection and shutdown classes, and a locked SQLite file.
const OUTAGE_CODE = /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08|53|57P|SQLITE_BUSY)/;
const isOutage = (error) =>
  OUTAGE_CODE.test(error.code) || /connection (terminated|error)/i.test(error.message);

function invalidRequest(issues) {
  const fields = {};
  for (const { instancePath, message } of issues.slice(0, MAX_FIELDS)) {
    fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
  }
  const [[name, message]] = Object.entries(fields);
  return new ApiError(400, 'invalid_request', `${name}: ${message}`, { fields });
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) return invalidRequest(error.validation);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const [code, message, status] = REFUSED_BY_FRAMEWORK[error.statusCode] ?? REFUSED_BY_FRAMEWORK[400];
    return new ApiError(status ?? error.statusCode, code, message);
  }
  if (isDiskFull(error)) {
    const message = 'The server’s disk is full, so it cannot save this yet. Tell whoever runs it.';
    return new ApiError(503, 'unavailable', message, { cause: error });
  }
  return isOutage(error)
    ? new ApiError(503, 'unavailable', 'The server is not ready. Try again in a moment.', { cause: error })
    : new ApiError(500, 'server_error', 'Something went wrong on the server. Try again.', { cause: error });
}

/** The one place where an error becomes an answer. */
export function handleError(error, request, reply) {
  const { status, code, reason, leftAt, message, fields, retryAfterS, cause } = toApiError(error);
  // A caller that has hung up is no fault of the server's.
  if (status >= 500 && cause && cause.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    // The route's pattern, since the real address may name a map tile or an invite code.
    request.log.error({ err: cause, route: `${request.method} ${request.routeOptions.url}` }, code);
  }
  if (retryAfterS) reply.header('retry-after', retryAfterS);
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  return reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ error: { code, reason, leftAt, message, fields } });
}
