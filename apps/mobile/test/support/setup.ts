import { AppState, Image } from 'react-native';
import { failOnUnexpectedErrors } from '../fakes/error-log';

// React records a stack trace for each element that it creates, and Jest makes each 100 frames long.
// Keep at least 10: jest-expo reads the stack to find a native module's mock.
Error.stackTraceLimit = 10;

// The app does not call Reanimated, but the router's test library would load all of it.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./modal'));

// On Android each symbol waits for its font, and then renders again outside any test's control.
jest.mock('expo-symbols', () => ({ SymbolView: 'SymbolView' }));

// jest-expo's image loader takes callbacks, and React Native now expects a promise from it.
Image.getSize = (_, onSize) => onSize(1200, 900);

AppState.listeners = new Set();
AppState.addEventListener = (_, listener) => {
  AppState.listeners.add(listener);
  return { remove: () => AppState.listeners.delete(listener) };
};

afterEach(failOnUnexpectedErrors);
