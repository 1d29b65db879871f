import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';
import { camera } from './camera';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));

test('a refused prompt is not allowed', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await camera.askPermission()).toBe(false);
});

test('a shot resolves with its file', async () => {
  const shutter = createRef();
  const nativeView = { takePictureAsync: async () => ({ uri: 'file:///shot.jpg' }) };

  render(<camera.Viewfinder ref={shutter} />, { createNodeMock: () => nativeView });

  expect(await shutter.current.shoot()).toBe('file:///shot.jpg');
});
