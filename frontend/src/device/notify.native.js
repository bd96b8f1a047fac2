import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'trip';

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
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== 'undetermined') return;
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

/** A local notification, so the user is always this phone's. No push token is ever requested. */
export async function notify(userId, message) {
  try {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title: 'Convoy', body: message, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  } catch {
    // iOS rejects when notifications are switched off. The same news is in the app.
  }
}
