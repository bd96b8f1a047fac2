import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import CrashBoundary from './src/components/layout/CrashBoundary';
import useLoaded from './src/hooks/useLoaded';
import RootNavigator from './src/navigation/RootNavigator';
import { prepareForOffline } from './src/offline/offline';
import StoppedScreen from './src/screens/StoppedScreen';
import { convoy } from './src/services/convoy';
import { onUncaughtError } from './src/services/uncaught';
import { fontFiles } from './src/theme/fonts';

SplashScreen.preventAutoHideAsync();
onUncaughtError((error) => convoy.crashes.record(error));

const whenReady = () => convoy.ready.then(prepareForOffline);

export default function App() {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...FontAwesome6.font });
  const start = useLoaded(whenReady);
  const settled = Boolean(fontsLoaded || fontError) && !start.pending;

  useEffect(() => {
    if (settled) SplashScreen.hide();
  }, [settled]);

  if (!settled) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <CrashBoundary>
          {start.error ? <StoppedScreen reason={start.error.message} /> : <RootNavigator />}
        </CrashBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
