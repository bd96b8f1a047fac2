import { createListeners } from '@convoy/client/listeners';
import { createSerialQueue } from '@convoy/client/serial-queue';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'convoy-unsent';
// In minutes. Android then runs it as soon as there is a network, and iOS when it sees fit.
const SOON = { minimumInterval: 1 };

const listeners = createListeners();
const enqueue = createSerialQueue();

// At module scope, because the system may launch the app with no screen just to run this.
defineTask(TASK, () =>
  listeners.tell().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

/** From `request` until `cancel`, the system wakes the app when it has a network, and awaits each `onRun` listener. */
export const background = {
  request: () => enqueue(() => registerTaskAsync(TASK, SOON)),
  cancel: () => enqueue(() => unregisterTaskAsync(TASK)),
  onRun: listeners.add,
};
