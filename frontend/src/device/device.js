import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { appState } from './app-state';
import { microphone } from './audio/microphone';
import { player } from './audio/player';
import { speech } from './audio/speech';
import { background } from './background';
import { clock } from './clock';
import { database } from './database';
import { keepAwake } from './keep-awake';
import { location } from './location/location';
import { network } from './network';
import { notify } from './notify';
import { secrets } from './secrets';
import { defaultServerUrl, haptics, openSettings } from './system';

/** Everything that the client needs from a phone or a browser. */
export const device = {
  platform: Platform.OS,
  defaultServerUrl,
  randomId: randomUUID,
  prefs: {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
  },
  appState,
  background,
  clock,
  database,
  haptics,
  keepAwake,
  location,
  microphone,
  network,
  notify,
  openSettings,
  player,
  secrets,
  speech,
};
