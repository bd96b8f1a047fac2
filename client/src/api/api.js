import axios from 'axios';
import { createCredentials } from './credentials.js';
import { ApiFailure, failureOfAnswer, offline, signedOut, timedOut, tokenLocked } from './failure.js';

const TIMEOUT_MS = 15_000;

// A wifi login page answers 200 too, which must not pass for a saved drive.
const isOurs = ({ status, data, headers }) =>
  status === 204 || (typeof data === 'object' && /json/.test(headers['content-type']));

function failureOfError(error) {
  if (axios.isCancel(error))
    return new ApiFailure({ code: 'cancelled', message: 'Cancelled.', retryable: true });
  if (!axios.isAxiosError(error)) return error;
  return error.code === 'ETIMEDOUT' ? timedOut() : offline();
}

/**
 * Calls under /api/v1. Each takes `(path, body?, options?)`, gives the answer's body and throws ApiFailure.
 * Options: `timeoutMs`, an abort `signal`, and `public` for a call that needs no session.
 */
export function createApi({ device, settings }) {
  const serverUrl = () => settings.store.getState().serverUrl;
  const credentials = createCredentials(serverUrl);
  // The timeout is axios's, which a phone runs natively: the app's own timers stop when Android locks.
  const http = axios.create({
    validateStatus: null,
    maxRedirects: 0,
    proxy: false,
    transitional: { clarifyTimeoutError: true },
  });

  async function requiredToken() {
    const token = await credentials.readToken().catch(() => Promise.reject(tokenLocked()));
    if (!token) throw signedOut();
    return token;
  }

  async function call(method, path, body, options = {}) {
    const server = serverUrl();
    if (!server)
      throw new ApiFailure({ code: 'no_server', message: "Enter your Convoy server's address first." });
    if (!device.network.isOnline()) throw offline();
    const token = options.public ? credentials.token() : await requiredToken();

    const answer = await http
      .request({
        method,
        url: `${server}/api/v1${path}`,
        data: body ?? undefined,
        headers: {
          'Content-Type': body == null ? false : 'application/json',
          Authorization: token && `Bearer ${token}`,
        },
        timeout: options.timeoutMs ?? TIMEOUT_MS,
        signal: options.signal,
      })
      .catch((error) => Promise.reject(failureOfError(error)));
    if (answer.status < 300 && isOurs(answer)) return answer.data === '' ? undefined : answer.data;

    const failure = failureOfAnswer(answer);
    if (failure.code === 'unauthorized') credentials.reportRefused(token);
    throw failure;
  }

  const verb = (method) => (path, body, options) => call(method, path, body, options);
  return {
    ...credentials,
    get: verb('get'),
    post: verb('post'),
    put: verb('put'),
    patch: verb('patch'),
    delete: verb('delete'),
  };
}
