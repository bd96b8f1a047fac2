import * as Location from 'expo-location';

// Approximate and while-using permissions both report "granted".
const isPrecise = ({ ios, android }) => ios?.accuracy === 'full' || android?.accuracy === 'fine';

export async function readAccess() {
  // With location switched off, iOS reports the app's own permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.status;
  if (!isPrecise(foreground)) return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'granted' : 'whileUsing';
}

/** Both systems grant "Always" only as a second step. Where they will not ask again, nothing is shown. */
export async function requestAccess() {
  const foreground = await Location.requestForegroundPermissionsAsync();
  if (foreground.granted) await Location.requestBackgroundPermissionsAsync();
  return readAccess();
}
