import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LeadCard } from '@/shared/components/display/card';
import { Note, Text } from '@/shared/components/display/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { WorksheetFan } from './worksheet-fan';

export function ProCard({ isOwned }: { isOwned: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <LeadCard style={styles.card}>
      <WorksheetFan />
      <View>
        <Text kind="headline" role="heading" isCentered>
          {t('pro.unlimited')}
        </Text>
        <Text kind="strong" color="accent" isCentered>
          {t(isOwned ? 'pro.owned' : 'pro.payOnce')}
        </Text>
      </View>
      <Note isCentered>{t(isOwned ? 'pro.thanks' : 'pro.restIsFree')}</Note>
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
