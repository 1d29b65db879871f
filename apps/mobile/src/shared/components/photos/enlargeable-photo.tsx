import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ShownPhoto } from '@/shared/core/question';
import { PRESSED_SCALE, Touchable } from '../controls/touchable';
import { useOverlay } from '../overlays/use-overlay';
import { Photo } from './photo';
import { PhotoViewer } from './photo-viewer';

interface EnlargeablePhotoProps {
  label: string;
  photo: ShownPhoto;
  /** The same photo before cleaning, offered once it is enlarged. */
  originalUri?: string | null;
  style: StyleProp<ViewStyle>;
}

export function EnlargeablePhoto({
  label,
  photo,
  originalUri,
  style,
}: EnlargeablePhotoProps): ReactNode {
  const viewer = useOverlay();
  return (
    <>
      <Touchable label={label} onPress={viewer.open} pressedStyle={PRESSED_SCALE}>
        <Photo photo={photo} style={style} />
      </Touchable>
      <PhotoViewer overlay={viewer} title={label} photo={photo} originalUri={originalUri} />
    </>
  );
}
