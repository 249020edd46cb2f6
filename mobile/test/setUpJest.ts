import '@exerta/domain/test/seedPropertyTests';
import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { apiBaseUrl: 'http://localhost' } },
}));
jest.mock('expo-localization', () => {
  const calendars = [{ timeZone: process.env.TZ, uses24hourClock: false }];
  const locales = [{ languageTag: 'en-GB', measurementSystem: 'metric' }];
  return {
    getCalendars: () => calendars,
    useCalendars: () => calendars,
    getLocales: () => locales,
  };
});

// The test renderer has no layout, from which FlashList decides which rows to render.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

beforeEach(() => AsyncStorage.clear());
