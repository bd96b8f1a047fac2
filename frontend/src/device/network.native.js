import { createListeners } from '@convoy/client/listeners';
import NetInfo from '@react-native-community/netinfo';
import { appState } from './app-state';

// NetInfo is only a hint. An iPhone tells it nothing in the background, and it then repeats what it last heard.
// So the phone is "offline" only in the foreground, and out of it every call is tried.

const listeners = createListeners();
let healthUrl = '';
let connected = true;
let offline = false;
let serverLost = false;
let unsubscribe;

// A failed probe never counts as offline, since it can be a minute old. One that succeeds again is news,
// though: in a valley the radio stays "connected" throughout.
function onState({ isConnected, isInternetReachable }) {
  const serverBack = serverLost && isInternetReachable === true;
  if (isInternetReachable !== null) serverLost = !isInternetReachable;
  const wasConnected = connected;
  connected = isConnected !== false;
  if (connected === wasConnected && !serverBack) return;
  offline = !connected && appState.isActive();
  listeners.tell(connected);
}

const serverAnswers = () =>
  fetch(healthUrl, { method: 'HEAD' }).then(
    () => true,
    () => false,
  );

appState.onChange(async (active) => {
  if (connected) return;
  offline = false;
  if (active && (await serverAnswers())) connected = true;
  else offline = !connected && appState.isActive();
  listeners.tell(!offline);
});

// Left to itself, NetInfo polls a Google address.
function setServerUrl(url) {
  unsubscribe?.();
  serverLost = false;
  healthUrl = url ? `${url}/health` : '';
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityShouldRun: () => Boolean(url),
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  // Configuring drops every subscription.
  unsubscribe = NetInfo.addEventListener(onState);
}

setServerUrl(null);

export const network = { isOnline: () => !offline, onChange: listeners.add, setServerUrl };
