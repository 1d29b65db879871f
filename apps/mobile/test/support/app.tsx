import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { AppProvider } from '@/application/launch/app-provider';
import { settle } from './student';

export { anApp, relaunch } from './launch';

const SMALL_PHONE = { width: 360, height: 640, scale: 2, fontScale: 1 };

/** Mounts the app's real routes. */
export async function renderApp(app, initialUrl = '/', window = {}) {
  Dimensions.set({ window: { ...SMALL_PHONE, ...window } });
  const view = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProvider app={app}>{children}</AppProvider>,
  });
  await settle();
  return view;
}

export async function resizeWindow(window) {
  act(() => Dimensions.set({ window: { ...SMALL_PHONE, ...window } }));
  await settle();
}
