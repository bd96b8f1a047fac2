import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import DriveDetailScreen from '../screens/DriveDetailScreen';
import DriveSummaryScreen from '../screens/DriveSummaryScreen';
import ItineraryScreen from '../screens/ItineraryScreen';
import JoinTripScreen from '../screens/JoinTripScreen';
import LiveTripScreen from '../screens/LiveTripScreen';
import LocationGateScreen from '../screens/LocationGateScreen';
import RefuelLogScreen from '../screens/RefuelLogScreen';
import SoloDriveScreen from '../screens/SoloDriveScreen';
import TripPlanScreen from '../screens/TripPlanScreen';
import TripSetupScreen from '../screens/TripSetupScreen';
import TripSummaryScreen from '../screens/TripSummaryScreen';
import { DrivingTheme, usePalette } from '../theme/ThemeContext';
import { followEvents, openingState } from './follow-events';
import HomeTabs from './HomeTabs';

const { Group, Navigator, Screen } = createNativeStackNavigator();

// The browser's Back button works, while no id or invite code enters its history.
const ONE_ADDRESS = { prefixes: [], getPathFromState: () => '/', getStateFromPath: () => undefined };
const WINDOW_TITLE = { formatter: () => 'Convoy' };

const inDrivingTheme = ({ children }) => <DrivingTheme>{children}</DrivingTheme>;

export default function SignedInStack() {
  const navigator = useNavigationContainerRef();
  const [initialState] = useState(openingState);
  const [ready, setReady] = useState(false);
  const { page } = usePalette();

  useEffect(() => (ready ? followEvents(navigator) : undefined), [ready, navigator]);

  return (
    <NavigationContainer
      ref={navigator}
      initialState={initialState}
      linking={ONE_ADDRESS}
      documentTitle={WINDOW_TITLE}
      onReady={() => setReady(true)}
    >
      <Navigator screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
        <Screen name="Tabs" component={HomeTabs} />
        <Screen name="TripSetup" component={TripSetupScreen} />
        <Screen name="JoinTrip" component={JoinTripScreen} />
        <Screen name="TripPlan" component={TripPlanScreen} />
        <Screen name="Itinerary" component={ItineraryScreen} />
        <Screen name="LocationGate" component={LocationGateScreen} />
        <Group screenLayout={inDrivingTheme} screenOptions={{ gestureEnabled: false }}>
          <Screen name="LiveTrip" component={LiveTripScreen} />
          <Screen name="SoloDrive" component={SoloDriveScreen} />
        </Group>
        <Screen name="TripSummary" component={TripSummaryScreen} />
        <Screen name="DriveSummary" component={DriveSummaryScreen} />
        <Screen name="DriveDetail" component={DriveDetailScreen} />
        <Screen name="RefuelLog" component={RefuelLogScreen} />
      </Navigator>
    </NavigationContainer>
  );
}
