import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApp } from '@/application/app';
import { useImportToHome } from '@/application/backup/dialogs/use-import-to-home';
import { findKeptBackup } from '@/application/backup/kept-backup';
import { RestoreRow } from '@/application/backup/restore-row';
import { listStrays } from '@/application/files/strays';
import { canBringBack, describeStrays, useBringBack } from '@/application/files/use-bring-back';
import { useAction } from '@/application/hooks/use-action';
import { updateProfile } from '@/application/profile/profile';
import { Button } from '@/shared/components/controls/button';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { Note, Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { ScreenTitle } from '@/shared/components/layout/screen-title';
import { HomeRedirect } from '@/shared/components/navigation/home-redirect';
import { Banner } from '@/shared/components/status/banner';
import { Loaded } from '@/shared/components/status/loaded';
import { useTranslation } from '@/shared/i18n/use-translation';

/** Takes the guide's place when the database was lost or damaged. */
export function RecoveryScreen(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const importing = useImportToHome();
  const bringBack = useBringBack();
  const remains = useQuery({
    queryKey: ['remaining files'],
    queryFn: async () => ({ kept: await findKeptBackup(app), strays: await listStrays(app) }),
  });

  const bringingBack = useAction('bring back strays', async () => {
    if (await bringBack()) router.dismissTo('/');
  });
  const skipping = useAction('skip recovery', async () => {
    await updateProfile(app, { onboardingSeen: true });
    router.dismissTo('/');
  });

  if (!app.hasLostArchive) return <HomeRedirect />;
  return (
    <Screen
      // There is nowhere to go back to, but a screen without a bar is laid out as a tab.
      topBar={<View />}
      actions={<Button kind="plain" label={t('recovery.skip')} onPress={skipping.run} />}
    >
      <Column>
        <ScreenTitle overline={t('recovery.overline')} title={t('recovery.title')} />
        <Text color="textMuted">{t('recovery.explanation')}</Text>
        <Banner message={importing.message ?? bringingBack.message ?? skipping.message} />
        <Loaded query={remains} skeleton={[190]}>
          {({ kept, strays }) => (
            <RowGroup>
              {kept && <RestoreRow kept={kept} onRestore={importing.restore} />}
              <LinkRow
                icon="folder"
                label={t('backup.choose')}
                detail={t('recovery.chooseDetail')}
                onPress={importing.chooseFile}
              />
              {canBringBack(strays) && (
                <LinkRow
                  icon="gallery"
                  label={t('recovery.bringBack')}
                  detail={describeStrays({ ...strays, ink: [] }, t)}
                  onPress={bringingBack.run}
                />
              )}
            </RowGroup>
          )}
        </Loaded>
        <Note>{t('recovery.later')}</Note>
      </Column>
    </Screen>
  );
}
