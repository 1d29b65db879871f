import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { Logo } from '@/shared/components/display/logo';
import { Note, Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { usePrivacyPolicy } from './use-privacy-policy';

export function AboutScreen(): ReactNode {
  const { system } = useApp();
  const { t } = useTranslation();
  const openPolicy = usePrivacyPolicy();

  return (
    <Screen topBar={<TopBar title={t('about.title')} />}>
      <Column>
        <View style={styles.heading}>
          <Logo size={88} />
          <Text kind="headline" role="heading">
            {t('common.appName')}
          </Text>
          <Text kind="count" color="textHint">
            {t('about.version', { version: system.appVersion })}
          </Text>
          <Note isCentered>{t('about.tagline')}</Note>
        </View>
        <RowGroup>
          <LinkRow icon="privacy" label={t('about.privacyPolicy')} onPress={openPolicy.run} />
          <LinkRow
            icon="document"
            label={t('about.licences')}
            onPress={() => router.navigate('/licences')}
          />
        </RowGroup>
        <Banner message={openPolicy.message} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.s8, paddingVertical: space.s28 },
});
