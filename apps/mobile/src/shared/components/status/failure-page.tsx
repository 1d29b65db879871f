import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { StringKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useColumnStyle } from '../layout/screen';
import { EmptyMessage } from './empty-message';

interface FailurePageProps {
  messageKey: StringKey;
  onRetry: () => void;
}

/** Takes the place of the whole app when it cannot start, or a screen breaks. */
export function FailurePage({ messageKey, onRetry }: FailurePageProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const column = useColumnStyle();
  return (
    <ScrollView
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={[column, styles.content]}
    >
      <EmptyMessage
        icon="warning"
        title={t('failure.title')}
        message={t(messageKey)}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
