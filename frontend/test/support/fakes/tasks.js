import { isIos, killApp, phone, settle } from '../phone';

// After expo-task-manager's TaskService.java and EXTaskService.m, and expo-background-task.

export const taskManager = {
  defineTask: (name, executor) => phone.app.tasks.set(name, executor),
  isTaskRegisteredAsync: async (name) => [phone.locationTask?.name, phone.backgroundTask].includes(name),
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },

  async registerTaskAsync(name) {
    if (!phone.app.tasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    phone.backgroundTask = name;
  },

  async unregisterTaskAsync(name) {
    if (phone.backgroundTask === name) phone.backgroundTask = null;
  },
};

/** Resolves when the task has finished, after which the system may suspend the app. */
export async function runTask(name, body) {
  const { app } = phone;
  app.openTaskEvents += 1;
  try {
    return await app.tasks.get(name)({ data: null, error: null, ...body });
  } finally {
    app.openTaskEvents -= 1;
  }
}

/** Two seconds pass with no fix. Android then ends JavaScript that has had no screen, unless an event is open. */
export async function pauseBetweenFixes() {
  await settle();
  if (!isIos && !phone.app.hadScreen && phone.app.openTaskEvents === 0) killApp();
}
