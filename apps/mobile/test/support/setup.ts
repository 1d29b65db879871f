import { AppState } from 'react-native';
import { failOnUnexpectedErrors } from '../fakes/error-log';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./modal'));

// On Android each symbol waits for its font, and then renders again outside any test's control.
jest.mock('expo-symbols', () => ({ SymbolView: 'SymbolView' }));

AppState.listeners = new Set();
AppState.addEventListener = (_, listener) => {
  AppState.listeners.add(listener);
  return { remove: () => AppState.listeners.delete(listener) };
};

afterEach(failOnUnexpectedErrors);
