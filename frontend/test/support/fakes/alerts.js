import { canPlaySound, isIos, isRecording, permission, phone } from '../phone';

export const haptics = {
  NotificationFeedbackType: { Error: 'error' },
  async notificationAsync() {
    if (!(isIos && isRecording())) phone.buzzes += 1;
  },
};

function needActivity() {
  if (!isIos && !phone.app.hasActivity) throw new Error('The current activity is no longer available');
}

// After ExpoKeepAwakeManager.kt, which sets the flag on the present window, and only for the first tag.
export const keepAwake = {
  async activateKeepAwakeAsync(tag) {
    needActivity();
    if (phone.app.awakeTags.size === 0) phone.app.awake = true;
    phone.app.awakeTags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    needActivity();
    phone.app.awakeTags.delete(tag);
    if (phone.app.awakeTags.size === 0) phone.app.awake = false;
  },
};

export const speech = {
  speak: (text, options) => phone.utterances.push({ text, audible: canPlaySound(), ...options }),
  async stop() {
    for (const { onStopped } of phone.utterances.splice(0)) onStopped();
  },
};

const channels = new Set();

// After NotificationPermissionsModule.kt: Android never says "undetermined", and offers to ask a second time.
function notificationPermission() {
  const { notificationAccess: access } = phone;
  if (isIos) return permission(access === 'deniedOnce' ? 'denied' : access);
  return permission(access === 'granted' ? access : 'denied', access !== 'denied');
}

// There is no push token to ask for here, so asking for one fails the test.
export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationChannelAsync: async (id) => void channels.add(id),
  getPermissionsAsync: async () => notificationPermission(),

  async requestPermissionsAsync() {
    // Android 13 shows the dialog only to an app that has a channel.
    if (!isIos && channels.size === 0) return;
    phone.dialogs.push('notifications');
    phone.notificationAccess = phone.notificationAnswer;
  },

  async scheduleNotificationAsync({ identifier, content: { body }, trigger }) {
    if (phone.notificationAccess !== 'granted') throw new Error('Notifications are not allowed');
    if (trigger?.type === 'timeInterval')
      phone.scheduled.set(identifier, { body, at: Date.now() + trigger.seconds * 1000 });
    else if (isIos ? trigger === null : channels.has(trigger?.channelId)) phone.notifications.push(body);
  },

  cancelScheduledNotificationAsync: async (identifier) => void phone.scheduled.delete(identifier),
  dismissNotificationAsync: async () => {},
};

/** For tests: every notification that the driver has got by now. */
export const notificationsShown = () => [
  ...phone.notifications,
  ...[...phone.scheduled.values()].filter(({ at }) => at <= Date.now()).map(({ body }) => body),
];
