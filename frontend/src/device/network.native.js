import { createListeners } from '@convoy/client/listeners';
import NetInfo from '@react-native-community/netinfo';

const listeners = createListeners();
let online = true;
let serverLost = false;
let unsubscribe;

// A failed probe never counts as offline, since it can be a minute old. One that succeeds again is news,
// though: in a valley the radio stays "connected" throughout.
function onState({ isConnected, isInternetReachable }) {
  const serverBack = serverLost && isInternetReachable === true;
  if (isInternetReachable !== null) serverLost = !isInternetReachable;
  const wasOnline = online;
  online = isConnected !== false;
  if (online !== wasOnline || serverBack) listeners.tell(online);
}

// Left to itself, NetInfo polls a Google address.
function setServerUrl(url) {
  unsubscribe?.();
  serverLost = false;
  NetInfo.configure({
    reachabilityUrl: url ? `${url}/health` : '',
    reachabilityShouldRun: () => Boolean(url),
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  // Configuring drops every subscription.
  unsubscribe = NetInfo.addEventListener(onState);
}

setServerUrl(null);

export const network = { isOnline: () => online, onChange: listeners.add, setServerUrl };
