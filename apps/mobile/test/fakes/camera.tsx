import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { pictureBytes } from './photos';

export function createFakeCamera(files) {
  let shots = 0;

  async function shoot() {
    shots += 1;
    return files.addToCache(pictureBytes({ name: `shot ${shots}` }));
  }

  function Viewfinder({ ref, isTorchOn, onReady, onFailure }) {
    useImperativeHandle(ref, () => ({ shoot: camera.shoot }));
    useEffect(() => (camera.starts ? onReady() : onFailure()), [onReady, onFailure]);
    return <View testID="viewfinder" isTorchOn={isTorchOn} />;
  }

  const camera = {
    allowed: true,
    starts: true,
    shoot: jest.fn(shoot),
    isAllowed: async () => camera.allowed,
    askPermission: async () => camera.allowed,
    Viewfinder,
  };
  return camera;
}
