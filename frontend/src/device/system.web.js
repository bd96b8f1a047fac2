const BUZZ_PATTERN_MS = [80, 60, 80];

// The page may come from a development server while the API runs elsewhere.
export const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin;

// Safari has no vibration.
export const haptics = { buzz: () => void navigator.vibrate?.(BUZZ_PATTERN_MS) };

// A page cannot open the browser's settings.
export const openSettings = () =>
  window.alert(
    'Choose the icon to the left of the address bar, then allow Location and Microphone for this site.',
  );
