// What Node provides and Hermes does not.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'])
  delete Intl[name];
delete Array.prototype.toSorted;

// What a phone provides and Node does not.
require('react-native-gesture-handler/jestSetup');

// What a phone stores outlives the app's modules, which a cold start loads anew.
jest.mock(
  '@react-native-async-storage/async-storage',
  () =>
    (global.asyncStorage ??= require('@react-native-async-storage/async-storage/jest/async-storage-mock')),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('expo-secure-store', () => {
  const items = (global.keychain ??= new Map());
  return {
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
  };
});
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `churchdirectory://${path}`,
  canOpenURL: jest.fn(async () => true),
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
// The user has not been asked about alerts yet, and will refuse.
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'a'.repeat(64) })),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: jest.fn(async () => ({ base64: '/9j/2Q==' })), release() {} };
  const editor = { resize: jest.fn(), renderAsync: async () => image, release() {} };
  return {
    ImageManipulator: { manipulate: () => editor },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  };
});
// axios notes the global FormData as it loads, and on a phone that is React Native's.
jest.mock('axios', () => {
  global.FormData = require('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});
