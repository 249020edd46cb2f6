import { AppState, Platform } from 'react-native';

/** Defines the tests only under the Jest preset of `platform`. */
export function describePlatform(platform: 'ios' | 'android', defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}

const appStateListeners = new Set<(state) => void>();

export function setAppState(state) {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

beforeEach(() => {
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
