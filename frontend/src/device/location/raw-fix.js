import { Platform } from 'react-native';

const KMH_PER_MS = 3.6;
const UNKNOWN_ACCURACY_M = 9999;

// "Unknown" is −1 on iOS, null or NaN in a browser, and 0 on Android, where a true 0 looks the same.
const isKnown = (value) => Number.isFinite(value) && (Platform.OS === 'android' ? value > 0 : value >= 0);

/** From expo-location's or the browser's position, which have the same shape. */
export const toRawFix = ({ timestamp, coords }) => ({
  ts: Math.round(timestamp),
  lat: coords.latitude,
  lon: coords.longitude,
  speedKmh: isKnown(coords.speed) ? coords.speed * KMH_PER_MS : null,
  headingDeg: isKnown(coords.heading) ? coords.heading : null,
  accuracyM: isKnown(coords.accuracy) ? coords.accuracy : UNKNOWN_ACCURACY_M,
});

export const CURRENT_FIX = { maxAgeMs: 10_000, waitMs: 8000 };
