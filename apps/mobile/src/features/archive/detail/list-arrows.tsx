import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import type { QuestionList } from '@/application/questions/links';
import { RoundButton } from '@/shared/components/controls/round-button';
import { useTranslation } from '@/shared/i18n/use-translation';
import { readNeighbours } from './neighbours';

interface ListArrowsProps {
  id: number;
  list: QuestionList;
  /** Stands between the arrows. */
  children: ReactNode;
}

/** Moves to the previous or next question in place, so that Back still leads to the list. */
export function ListArrows({ id, list, children }: ListArrowsProps): ReactNode {
  const { t } = useTranslation();
  const { data } = useDatabaseQuery('neighbours', readNeighbours, [id, list], {
    keepsPreviousData: true,
  });
  const previous = data?.previous ?? null;
  const next = data?.next ?? null;

  function open(neighbour: number | null): void {
    if (neighbour !== null) router.setParams({ id: String(neighbour) });
  }

  return (
    <View style={styles.row}>
      <RoundButton
        icon="back"
        label={t('question.previous')}
        disabled={previous === null}
        onPress={() => open(previous)}
      />
      <View style={styles.middle}>{children}</View>
      <RoundButton
        icon="forward"
        label={t('question.next')}
        disabled={next === null}
        onPress={() => open(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s8 },
  middle: { flex: 1 },
});
