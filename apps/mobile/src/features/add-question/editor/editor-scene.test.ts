import { Platform } from 'react-native';
import { rectOf } from '@/shared/core/canvas/geometry';
import { fitted, toScreen } from '@/shared/core/canvas/viewport';
import { sceneOf } from './editor-scene';

function onScreen(size) {
  return toScreen(rectOf(size), fitted(sceneOf(rectOf(size), { width: 448, height: 448 })));
}

afterEach(() => jest.restoreAllMocks());

test('a long screenshot opens at full width', () => {
  expect(onScreen({ width: 400, height: 1600 })).toMatchObject({ x: 24, y: 24, width: 400 });
});

test('on Android the photo stays clear of the Back gesture', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(onScreen({ width: 736, height: 400 })).toMatchObject({ x: 40, width: 368 });
});
