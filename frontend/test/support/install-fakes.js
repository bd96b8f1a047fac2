jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('./fakes/app-state'),
}));
jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/storage').asyncStorage);
jest.mock('@react-native-community/netinfo/src/internal/nativeInterface', () => require('./fakes/netinfo'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-audio', () => require('./fakes/expo-audio'));
jest.mock('expo-background-task', () => require('./fakes/tasks').backgroundTask);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => require('./fakes/files').fileSystem);
jest.mock('expo-haptics', () => require('./fakes/alerts').haptics);
jest.mock('expo-keep-awake', () => require('./fakes/alerts').keepAwake);
jest.mock('expo-linking', () => {
  const { phone, subscribe } = require('./phone');
  return { getLinkingURL: () => phone.openedLink, addEventListener: subscribe };
});
jest.mock('expo-location', () => require('./fakes/location').location);
jest.mock('expo-notifications', () => require('./fakes/alerts').notifications);
jest.mock('expo-secure-store', () => require('./fakes/storage').secureStore);
jest.mock('expo-sharing', () => require('./fakes/files').sharing);
jest.mock('expo-speech', () => require('./fakes/alerts').speech);
jest.mock('expo-sqlite', () => require('./fakes/storage').sqlite);
jest.mock('expo-task-manager', () => require('./fakes/tasks').taskManager);
jest.mock('react-native-audio-api', () => require('./fakes/audio-api'));
jest.mock('react-native-maps', () => require('./fakes/maps'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// flash-list's own set-up file replaces a component that it no longer exports.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});
