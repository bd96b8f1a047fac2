import { Worker, parentPort } from 'node:worker_threads';
import { SetupError } from '../errors.js';

/** Calls into a worker thread that runs `answerCalls`. It starts on the first call, and again after a crash. */
export function workerCalls(file, workerData) {
  const pending = new Map();
  let worker = null;
  let nextId = 0;

  function onMessage({ id, progress, result, error }) {
    const call = pending.get(id);
    if (progress) return call.onProgress?.(progress);
    pending.delete(id);
    if (pending.size === 0) worker.unref();
    if (!error) return call.resolve(result);
    call.reject(error.isSetupError ? new SetupError(error.message) : new Error(error.message));
  }

  function start() {
    let crash = new Error('The map’s worker thread stopped.');
    worker = new Worker(file, { workerData, execArgv: [] });
    worker.on('message', onMessage);
    worker.on('error', (error) => (crash = error));
    worker.on('exit', () => {
      worker = null;
      pending.forEach(({ reject }) => reject(crash));
      pending.clear();
    });
  }

  const call = (method, argument, onProgress) =>
    new Promise((resolve, reject) => {
      if (!worker) start();
      const id = nextId++;
      pending.set(id, { resolve, reject, onProgress });
      worker.ref();
      worker.postMessage({ id, method, argument });
    });

  return {
    call,
    // Asked rather than terminated: ending a thread in the middle of a native SQLite call aborts the process.
    async close() {
      if (!worker) return;
      const exited = new Promise((resolve) => worker.once('exit', resolve));
      pending.set('close', { reject() {} });
      worker.ref();
      worker.postMessage({ method: 'close' });
      await exited;
    },
  };
}

export function answerCalls(methods) {
  parentPort.on('message', ({ id, method, argument }) => {
    if (method === 'close') return parentPort.close();
    try {
      const result = methods[method](argument, (progress) => parentPort.postMessage({ id, progress }));
      parentPort.postMessage({ id, result });
    } catch (error) {
      parentPort.postMessage({
        id,
        error: { message: error.message, isSetupError: error instanceof SetupError },
      });
    }
  });
}
