import { PROTOCOL } from '@convoy/core/wire/protocol';
import axios from 'axios';
import { createCredentials } from './credentials.js';
import { ApiFailure, failureOfAnswer, offline, signedOut, timedOut, tokenLocked } from './failure.js';

const TIMEOUT_MS = 15_000;
const LONGEST_TRANSFER_MS = 10 * 60_000;

// A wifi login page answers 200 too, which must not pass for a saved drive.
const isOurs = ({ status, data, headers }) =>
  status === 204 || (typeof data === 'object' && /json/.test(headers['content-type']));

/** Request options that give up after `limitMs` with no byte sent or received. `stop` ends the watch. */
function watchSilence(clock, limitMs, { signal, onProgress }) {
  const controller = new AbortController();
  const watch = { hasExpired: false, stop: () => clock.clearTimeout(timer) };
  let timer = null;
  function rearm() {
    watch.stop();
    onProgress?.();
    timer = clock.setTimeout(() => {
      watch.hasExpired = true;
      controller.abort();
    }, limitMs);
  }
  rearm();
  if (signal?.aborted) controller.abort();
  signal?.addEventListener('abort', () => controller.abort());
  const options = {
    timeout: LONGEST_TRANSFER_MS,
    signal: controller.signal,
    onUploadProgress: rearm,
    onDownloadProgress: rearm,
  };
  return Object.assign(watch, { options });
}

function failureOfError(error) {
  if (axios.isCancel(error))
    return new ApiFailure({ code: 'cancelled', message: 'Cancelled.', retryable: true });
  if (!axios.isAxiosError(error)) return error;
  return error.code === 'ETIMEDOUT' ? timedOut() : offline();
}

/**
 * Calls under /api/v1. Each takes `(path, body?, options?)`, gives the answer's body and throws ApiFailure.
 * Options: `timeoutMs`, an abort `signal`, `public` for a call that needs no session, the `contentType` of a body
 * that is not JSON, and `isLarge` for a call whose timeout counts only silence, with an `onProgress` callback.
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

    const timeout = options.timeoutMs ?? TIMEOUT_MS;
    const silence = options.isLarge ? watchSilence(device.clock, timeout, options) : null;
    const answer = await http
      .request({
        method,
        url: `${server}/api/v1${path}`,
        data: body ?? undefined,
        headers: {
          'Content-Type': body == null ? false : (options.contentType ?? 'application/json'),
          'Convoy-Protocol': PROTOCOL,
          Authorization: token && `Bearer ${token}`,
        },
        timeout,
        signal: options.signal,
        ...silence?.options,
      })
      .catch((error) => Promise.reject(silence?.hasExpired ? timedOut() : failureOfError(error)))
      .finally(() => silence?.stop());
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
