import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '@/infrastructure/ports/camera';

function Viewfinder({ ref, isTorchOn, onReady, onFailure }: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async shoot() {
      if (!view.current) throw new Error('The camera is closed.');
      const { uri } = await view.current.takePictureAsync({ shutterSound: false });
      return uri;
    },
  }));

  return (
    <CameraView
      ref={view}
      facing="back"
      // Without a ratio, Android shows less than it shoots.
      ratio="4:3"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  isAllowed: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  askPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
