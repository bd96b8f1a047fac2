import { createSerialQueue } from '@convoy/client/serial-queue';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'trip';
const REMINDER_ID = 'reminder';
const ASKED_KEY = 'askedToNotify';

const enqueue = createSerialQueue();
const contentOf = (message) => ({ title: 'Convoy', body: message, sound: true });

// With no notification handler set, nothing is shown while the app is in front, where banners do the job.

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Trip updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Asks once. A refusal costs the notifications and nothing else. */
export async function askToNotify() {
  // Android reports a fresh install and a first refusal alike, as "denied", so the asking is remembered here.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || (await AsyncStorage.getItem(ASKED_KEY))) return;
  await AsyncStorage.setItem(ASKED_KEY, 'true');
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

/** A local notification, so the user is always this phone's. No push token is ever requested. */
export async function notify(userId, message) {
  try {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: contentOf(message),
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  } catch {
    // iOS rejects when notifications are switched off. The same news is in the app.
  }
}

/** The system shows this even if the app has died by then. It replaces the last reminder, pending or shown. */
export const remindIn = (seconds, message) =>
  enqueue(async () => {
    await Notifications.dismissNotificationAsync(REMINDER_ID);
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: contentOf(message),
      trigger: { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds },
    });
  }).catch(() => {});

export const cancelReminder = () =>
  enqueue(() => Notifications.cancelScheduledNotificationAsync(REMINDER_ID)).catch(() => {});
