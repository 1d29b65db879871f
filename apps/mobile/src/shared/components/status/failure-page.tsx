import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StringKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { Column } from '../layout/screen';
import { EmptyMessage } from './empty-message';

interface FailurePageProps {
  messageKey: StringKey;
  onRetry: () => void;
}

/** Takes the place of the whole app when it cannot start, or a screen breaks. */
export function FailurePage({ messageKey, onRetry }: FailurePageProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <Column>
        <EmptyMessage
          icon="warning"
          title={t('failure.title')}
          message={t(messageKey)}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
