import { canPlaySound, isIos, isRecording, permission, phone } from '../phone';

export const haptics = {
  NotificationFeedbackType: { Error: 'error' },
  async notificationAsync() {
    if (!(isIos && isRecording())) phone.buzzes += 1;
  },
};

export const keepAwake = {
  async activateKeepAwakeAsync() {
    if (!isIos && phone.appState !== 'active') throw new Error('The current activity is no longer available');
    phone.app.awake = true;
  },
  async deactivateKeepAwake() {
    phone.app.awake = false;
  },
};

export const speech = {
  speak: (text, options) => phone.utterances.push({ text, audible: canPlaySound(), ...options }),
  async stop() {
    for (const { onStopped } of phone.utterances.splice(0)) onStopped();
  },
};

const channels = new Set();

// There is no push token to ask for here, so asking for one fails the test.
export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: async (id) => void channels.add(id),
  getPermissionsAsync: async () => permission(phone.notificationAccess),

  async requestPermissionsAsync() {
    // Android 13 shows the dialog only to an app that has a channel.
    if (!isIos && channels.size === 0) return;
    phone.dialogs.push('notifications');
    phone.notificationAccess = 'granted';
  },

  async scheduleNotificationAsync({ content, trigger }) {
    if (phone.notificationAccess !== 'granted') throw new Error('Notifications are not allowed');
    if (isIos ? trigger === null : channels.has(trigger?.channelId)) phone.notifications.push(content.body);
  },
};
