import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Linking } from 'react-native';

export const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL || null;

export const haptics = { buzz: () => notificationAsync(NotificationFeedbackType.Error).catch(() => {}) };

export const openSettings = () => Linking.openSettings();
