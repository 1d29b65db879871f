import { corners, space } from '@ramak/tokens';
import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { addDraftPhotos } from '@/application/draft/add-photos';
import { useAction, type Action } from '@/application/hooks/use-action';
import type { Shutter } from '@/infrastructure/ports/camera';
import { Button } from '@/shared/components/controls/button';
import { RoundButton } from '@/shared/components/controls/round-button';
import { Touchable } from '@/shared/components/controls/touchable';
import { Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { Banner } from '@/shared/components/status/banner';
import { withTimeLimit } from '@/shared/core/async/time-limit';
import type { PhotoTarget } from '@/shared/core/draft/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { haptics } from '@/shared/theme/haptics';
import { useDraftStore } from '../draft/draft-context';

const SHOT_LIMIT_MS = 15_000;

interface ShootingScreenProps {
  target: PhotoTarget;
  pick: Action<[]>;
  onFailure: () => void;
}

export function ShootingScreen({ target, pick, onFailure }: ShootingScreenProps): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const colors = useColors();
  const store = useDraftStore();
  const leave = useLeave();
  const isFocused = useIsFocused();
  const shutter = useRef<Shutter>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [shotCount, setShotCount] = useState(0);

  // Questions and pages come one after another; a question's slot takes a single photo.
  const takesMany = !('questionId' in target);

  const shoot = useAction(
    'take photo',
    async () => {
      if (!shutter.current) return;
      haptics.tapped();
      const uri = await withTimeLimit(SHOT_LIMIT_MS, shutter.current.shoot());
      await addDraftPhotos(app, store, target, [{ uri, fileName: null }]);

      if (takesMany) setShotCount((count) => count + 1);
      else leave();
    },
    'camera.notTaken',
  );

  // Closing the camera in the middle of a shot would lose it.
  usePreventRemove(shoot.isBusy && takesMany, () => undefined);

  const torch = (
    <RoundButton
      icon="torch"
      label={t('camera.torch')}
      isActive={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <Screen
      topBar={<TopBar exit="close" title={t('draft.camera')} action={torch} />}
      actions={
        <>
          <Banner message={shoot.message ?? pick.message} />
          <View style={styles.controls}>
            <View style={styles.side}>
              <RoundButton
                icon="gallery"
                label={t('camera.chooseFromGallery')}
                onPress={pick.run}
              />
            </View>
            <Touchable
              label={t('camera.shutter')}
              disabled={!isReady || shoot.isBusy}
              onPress={shoot.run}
              style={[styles.shutter, { borderColor: colors.text }]}
            >
              <View style={[styles.shutterFace, { backgroundColor: colors.text }]} />
            </Touchable>
            <View style={[styles.side, styles.end]}>
              {shotCount > 0 && (
                <Button
                  kind="soft"
                  label={t('camera.done', { count: shotCount })}
                  disabled={shoot.isBusy}
                  onPress={leave}
                />
              )}
            </View>
          </View>
        </>
      }
    >
      {isFocused && (
        <app.camera.Viewfinder
          ref={shutter}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onFailure={onFailure}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
  shutter: {
    width: 72,
    height: 72,
    padding: space.s4,
    borderWidth: 3,
    borderRadius: corners.round,
  },
  shutterFace: { flex: 1, borderRadius: corners.round },
});
