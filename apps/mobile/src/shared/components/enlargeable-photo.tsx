import { pressedScale } from '@ramak/tokens';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Photo, type ShownPhoto } from './photo';
import { PhotoViewer } from './photo-viewer';
import { Target } from './target';
import { useOverlay } from './use-overlay';

interface EnlargeablePhotoProps {
  label: string;
  photo: ShownPhoto;
  style: StyleProp<ViewStyle>;
}

export function EnlargeablePhoto({ label, photo, style }: EnlargeablePhotoProps): ReactNode {
  const viewer = useOverlay();
  return (
    <>
      <Target
        label={label}
        onPress={viewer.open}
        pressedStyle={{ transform: [{ scale: pressedScale }] }}
      >
        <Photo photo={photo} style={style} />
      </Target>
      <PhotoViewer overlay={viewer} title={label} photo={photo} />
    </>
  );
}
