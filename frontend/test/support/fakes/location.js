import { isIos, permission, phone } from '../phone';
import { runTask } from './tasks';

// After expo-location's LocationModule, permission requesters and task consumers, in Swift and Kotlin.

const UNKNOWN = isIos ? -1 : 0;

const hasForeground = () => ['whileUsing', 'always'].includes(phone.location);

function foreground() {
  if (isIos && !phone.locationServices) return permission('denied');
  if (!hasForeground()) return permission(phone.location === 'notAsked' ? 'undetermined' : 'denied');
  const scope = phone.location === 'always' ? 'always' : 'whenInUse';
  const details = isIos
    ? { ios: { scope, accuracy: phone.precise ? 'full' : 'reduced' } }
    : { android: { accuracy: phone.precise ? 'fine' : 'coarse' } };
  return { ...permission('granted'), ...details };
}

const background = () => permission(phone.location === 'always' ? 'granted' : 'denied');

function ask(dialog) {
  phone.dialogs.push(dialog);
  phone.location = phone.locationAnswers.shift() ?? phone.location;
}

function needForeground() {
  if (!foreground().granted) throw new Error('Location permission is required to do this operation');
}

export const location = {
  Accuracy: { High: 4, BestForNavigation: 6 },
  ActivityType: { AutomotiveNavigation: 2 },
  hasServicesEnabledAsync: async () => phone.locationServices,
  getForegroundPermissionsAsync: async () => foreground(),
  getBackgroundPermissionsAsync: async () => background(),

  async requestForegroundPermissionsAsync() {
    if (phone.location === 'notAsked') ask('location');
    return foreground();
  },

  async requestBackgroundPermissionsAsync() {
    if (phone.location === 'whileUsing') ask('always');
    return background();
  },

  async startLocationUpdatesAsync(name, options) {
    needForeground();
    if (!isIos && options.foregroundService && phone.appState !== 'active') {
      throw new Error("Couldn't start the foreground service, because the application is in the background");
    }
    phone.locationTask = { name, options, hasService: Boolean(options.foregroundService) };
  },

  async stopLocationUpdatesAsync(name) {
    if (phone.locationTask?.name !== name) throw new Error(`Task '${name}' not found`);
    phone.locationTask = null;
  },

  async getLastKnownPositionAsync({ maxAge }) {
    needForeground();
    return Date.now() - phone.lastPosition?.timestamp <= maxAge ? phone.lastPosition : null;
  },

  // Under a roof.
  getCurrentPositionAsync: () => new Promise(() => {}),
};

/** A position as the system reports it. What is left out is "unknown", in the platform's own way. */
export const position = ({ ts = Date.now(), lat, lon, speedKmh, headingDeg = UNKNOWN, accuracyM = 5 }) => ({
  timestamp: ts,
  coords: {
    latitude: lat,
    longitude: lon,
    accuracy: accuracyM,
    speed: speedKmh === undefined ? UNKNOWN : speedKmh / 3.6,
    heading: headingDeg,
  },
});

export const runLocationTask = (body) => runTask(phone.locationTask.name, body);

export function deliverFixes(fixes) {
  const locations = fixes.map(position);
  phone.lastPosition = locations.at(-1);
  return runLocationTask({ data: { locations } });
}
