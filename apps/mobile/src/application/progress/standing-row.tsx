import { sizes, space } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/controls/button';
import { Touchable } from '@/shared/components/controls/touchable';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { Note, Text } from '@/shared/components/display/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useLayout } from '@/shared/theme/use-layout';
import { questionListHref } from '../questions/links';
import { countToSolve, type ProgressRow } from './row-quiz';
import { StageBar } from './stage-bar';
import { describeStanding, type Standing } from './standing';

/** Fits two digits, so that the bars beside the buttons are equally long. */
const SOLVE_WIDTH = 84;

interface StandingRowProps {
  name: string;
  /** For a name that begins with its subject's: the subject whose colour stands before it. */
  subjectId?: number;
  standing: Standing;
  hasBar?: boolean;
  onPress: () => void;
  /** The button at the row's end. */
  children: ReactNode;
}

export function StandingRow({
  name,
  subjectId,
  standing,
  hasBar,
  onPress,
  children,
}: StandingRowProps): ReactNode {
  const { language } = useTranslation();
  const { hasLargeText } = useLayout();
  const words = describeStanding(standing, language);

  return (
    <View style={!hasLargeText && styles.row}>
      <Touchable
        label={`${name}, ${words}`}
        onPress={onPress}
        style={[styles.text, !hasLargeText && styles.fill]}
      >
        <View style={styles.name}>
          {subjectId !== undefined && <SubjectDot subjectId={subjectId} />}
          <Text kind={subjectId === undefined ? 'prose' : 'strong'} style={styles.fill}>
            {name}
          </Text>
        </View>
        {hasBar && <StageBar {...standing} />}
        <Note>{words}</Note>
      </Touchable>
      <View style={styles.end}>{children}</View>
    </View>
  );
}

interface SolvableRowProps extends Pick<StandingRowProps, 'name' | 'subjectId' | 'hasBar'> {
  row: ProgressRow;
  onSolve: (row: ProgressRow) => void;
}

/** A row that opens the list of its questions, with Solve at its end. */
export function SolvableRow({
  name,
  subjectId,
  hasBar,
  row,
  onSolve,
}: SolvableRowProps): ReactNode {
  const { t } = useTranslation();
  const count = countToSolve(row.standing);

  return (
    <StandingRow
      name={name}
      subjectId={subjectId}
      standing={row.standing}
      hasBar={hasBar}
      onPress={() => router.navigate(questionListHref(name, row.filter))}
    >
      <Button
        kind="soft"
        label={t('progress.solve', { count })}
        spokenLabel={t('progress.solveNamed', { name, count })}
        onPress={() => onSolve(row)}
        style={styles.solve}
      />
    </StandingRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  text: { gap: space.s4, paddingHorizontal: space.s16, paddingVertical: space.s12 },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.s8 },
  end: { alignItems: 'flex-end', paddingRight: space.s12, paddingVertical: space.s8 },
  solve: { minHeight: sizes.target, minWidth: SOLVE_WIDTH, paddingHorizontal: space.s8 },
});
