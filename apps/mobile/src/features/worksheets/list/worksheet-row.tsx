import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/application/calendar/today';
import { RoundButton } from '@/shared/components/controls/round-button';
import { Touchable } from '@/shared/components/controls/touchable';
import { cardSurface } from '@/shared/components/display/card';
import { PageDrawing } from '@/shared/components/display/page-drawing';
import { Note, Text } from '@/shared/components/display/text';
import { dayOf } from '@/shared/core/days';
import type { Worksheet } from '@/shared/core/worksheet';
import { describeDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { MarkingLink } from './marking-link';

interface WorksheetRowProps {
  worksheet: Worksheet;
  onOpenMenu: () => void;
}

export function WorksheetRow({ worksheet, onOpenMenu }: WorksheetRowProps): ReactNode {
  const { t, language } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const { id, title, createdAt, questionCount, markableCount } = worksheet;

  const details = [describeDay(dayOf(createdAt), today, language)];
  // Nothing is known of the questions in a PDF that was recovered without its rows.
  if (questionCount > 0) details.push(t('common.questions', { count: questionCount }));

  return (
    <View style={[cardSurface(colors), styles.card]}>
      <View style={styles.top}>
        <Touchable
          label={[title, ...details].join(', ')}
          onPress={() => router.navigate({ pathname: '/worksheet/[id]', params: { id } })}
          style={styles.link}
        >
          <PageDrawing width={40} />
          <View style={styles.text}>
            <Text kind="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <Note>{details.join(' · ')}</Note>
          </View>
        </Touchable>
        <RoundButton
          icon="more"
          label={t('worksheets.optionsFor', { title })}
          onPress={onOpenMenu}
        />
      </View>
      {markableCount > 0 && (
        <MarkingLink
          worksheet={worksheet}
          style={{ borderTopWidth: 1, borderTopColor: colors.rule }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  top: { flexDirection: 'row', alignItems: 'center', paddingRight: space.s4 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s12,
    minHeight: 80,
    padding: space.s12,
    paddingRight: 0,
  },
  text: { flex: 1 },
  title: { fontSize: 18, lineHeight: 24 },
});
