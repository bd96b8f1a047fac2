import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { enableScreens } from 'react-native-screens';

import TabBar from '../components/layout/TabBar';
import GarageScreen from '../screens/GarageScreen';
import HistoryScreen from '../screens/HistoryScreen';
import HomeScreen from '../screens/HomeScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { convoy } from '../services/convoy';

// Off by default on the web, where the keyboard could then reach the tabs behind the one shown.
enableScreens();

const { Navigator, Screen } = createBottomTabNavigator();

// The account's other phones may have changed what a tab shows.
const LISTENERS = { focus: () => void convoy.sync.refresh() };

export default function HomeTabs() {
  return (
    <Navigator
      screenListeners={LISTENERS}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Screen name="Home" component={HomeScreen} options={{ icon: 'house' }} />
      <Screen name="History" component={HistoryScreen} options={{ icon: 'clock-rotate-left' }} />
      <Screen name="Garage" component={GarageScreen} options={{ icon: 'car' }} />
      <Screen name="Settings" component={SettingsScreen} options={{ icon: 'gear' }} />
    </Navigator>
  );
}
