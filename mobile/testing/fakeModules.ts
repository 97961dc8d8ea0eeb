// The modules that need a phone. Everything else runs for real.
import { device as mockDevice } from './device';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Animations end at once. The action sheet ignores a press until its own has.
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', { value: true });
jest.mock('expo-crypto', () => require('./fakeCrypto'));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    get currentState() {
      return mockDevice.appState;
    },
    addEventListener(_type: 'change', listener: (state: string) => void) {
      mockDevice.appStateListeners.add(listener);
      return { remove: () => mockDevice.appStateListeners.delete(listener) };
    },
  },
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => mockDevice.storage.get(key) ?? null,
  setItem: async (key: string, value: string) => {
    if (mockDevice.storageFull) throw new Error('database or disk is full');
    mockDevice.storage.set(key, value);
  },
  removeItem: async (key: string) => void mockDevice.storage.delete(key),
  multiRemove: async (keys: string[]) => keys.forEach((key) => mockDevice.storage.delete(key)),
  getAllKeys: async () => [...mockDevice.storage.keys()],
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockDevice.secureStore.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockDevice.secureStore.set(key, value),
  deleteItemAsync: async (key: string) => void mockDevice.secureStore.delete(key),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  addEventListener(listener: (state: { isConnected: boolean }) => void) {
    mockDevice.networkListeners.add(listener);
    return () => mockDevice.networkListeners.delete(listener);
  },
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => mockDevice.security === 'biometrics',
  getEnrolledLevelAsync: async () => ({ none: 0, passcode: 1, biometrics: 3 })[mockDevice.security],
  authenticateAsync: jest.fn(async () => {
    mockDevice.prompts += 1;
    const answer = mockDevice.promptAnswers.shift() ?? 'user_cancel';
    return answer === 'match' ? { success: true } : { success: false, error: answer };
  }),
}));

jest.mock('expo-screen-capture', () => {
  const setHidden = (hidden: boolean) => async () => void (mockDevice.hiddenFromSwitcher = hidden);
  return {
    enableAppSwitcherProtectionAsync: setHidden(true),
    disableAppSwitcherProtectionAsync: setHidden(false),
    preventScreenCaptureAsync: setHidden(true),
    allowScreenCaptureAsync: setHidden(false),
  };
});

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.' }],
  getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: true }],
}));

jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));

jest.mock('expo-linking', () => ({
  createURL: (path: string) => `familyoffice://${path}`,
  addEventListener: () => ({ remove() {} }),
}));

jest.mock('expo-notifications', () => require('./fakeNotifications'));

jest.mock('expo-document-picker', () => require('./fakeFiles'));
jest.mock('expo-file-system', () => require('./fakeFiles'));
jest.mock('expo-sharing', () => require('./fakeFiles'));
jest.mock('react-native-view-shot', () => require('./fakeFiles'));

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async (name: string) => mockDevice.registeredTasks.has(name),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string) => void mockDevice.registeredTasks.add(name),
  unregisterTaskAsync: async (name: string) => void mockDevice.registeredTasks.delete(name),
}));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
