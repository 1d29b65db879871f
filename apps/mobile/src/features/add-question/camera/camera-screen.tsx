import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { pickDraftPhotos } from '@/application/draft/add-photos';
import { useAction } from '@/application/hooks/use-action';
import { useForeground } from '@/application/hooks/use-foreground';
import type { ErrorLog } from '@/infrastructure/ports/error-log';
import { Button } from '@/shared/components/controls/button';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { Banner } from '@/shared/components/status/banner';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { NEW_QUESTIONS, photoTargetSchema } from '@/shared/core/draft/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { SchemeContext } from '@/shared/theme/colors';
import { useDraftStore } from '../draft/draft-context';
import { ShootingScreen } from './shooting-screen';

type CameraState = 'asking' | 'allowed' | 'denied' | 'broken';

export function CameraScreen(): ReactNode {
  const app = useApp();
  const { camera, system, errorLog } = app;
  const { t } = useTranslation();
  const store = useDraftStore();
  const leave = useLeave();
  const target = photoTargetSchema.catch(NEW_QUESTIONS).parse(useLocalSearchParams());
  const [state, setState] = useState<CameraState>('asking');

  useEffect(
    () => void stateAfter(camera.askPermission(), errorLog).then(setState),
    [camera, errorLog],
  );
  // The student may be back from Settings.
  useForeground(() => void stateAfter(camera.isAllowed(), errorLog).then(setState));

  const pick = useAction(
    'pick photos',
    async () => {
      if (await pickDraftPhotos(app, store, target)) leave();
    },
    'draft.notPicked',
  );

  if (state === 'allowed') {
    return (
      <SchemeContext value="dark">
        <ShootingScreen target={target} pick={pick} onFailure={() => setState('broken')} />
      </SchemeContext>
    );
  }
  return (
    <SchemeContext value="dark">
      <Screen
        topBar={<TopBar exit="close" title={t('draft.camera')} />}
        actions={
          state !== 'asking' && (
            <Button icon="gallery" label={t('camera.chooseFromGallery')} onPress={pick.run} />
          )
        }
      >
        <Column>
          {state === 'denied' && (
            <EmptyMessage
              icon="camera"
              title={t('camera.deniedTitle')}
              message={t('camera.denied')}
              action={{
                label: t('common.openSettings'),
                onPress: () => void system.openSettings(),
              }}
            />
          )}
          {state === 'broken' && (
            <EmptyMessage
              icon="camera"
              title={t('camera.brokenTitle')}
              message={t('camera.broken')}
              action={{ label: t('common.tryAgain'), onPress: () => setState('allowed') }}
            />
          )}
          <Banner message={pick.message} />
        </Column>
      </Screen>
    </SchemeContext>
  );
}

async function stateAfter(permission: Promise<boolean>, errorLog: ErrorLog): Promise<CameraState> {
  try {
    return (await permission) ? 'allowed' : 'denied';
  } catch (error) {
    errorLog.record('ask for the camera', error);
    return 'broken';
  }
}
