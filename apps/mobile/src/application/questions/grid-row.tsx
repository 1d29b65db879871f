import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { STAGES, type Question } from '@/shared/core/question';
import { useLayout } from '@/shared/theme/use-layout';
import { BlankTile } from './question-tile';

export const HALF_GAP = space.s12 / 2;

interface GridRowProps {
  /** `undefined` stands for a question that is not loaded. */
  questions: (Question | undefined)[];
  height: number;
  renderTile: (question: Question) => ReactNode;
}

export function GridRow({ questions, height, renderTile }: GridRowProps): ReactNode {
  return (
    <View style={[styles.row, { height }]}>
      {questions.map((question, column) => (
        <Cell key={question?.id ?? `blank ${column}`}>
          {question ? renderTile(question) : <BlankTile />}
        </Cell>
      ))}
    </View>
  );
}

/** An invisible row, to measure the tallest tile at the phone's width, text size and language. */
export function SampleRow({ onLayout }: Pick<ViewProps, 'onLayout'>): ReactNode {
  return (
    <View onLayout={onLayout} style={[styles.row, styles.sample]}>
      {STAGES.map((stage) => (
        <Cell key={stage}>
          <BlankTile stage={stage} />
        </Cell>
      ))}
    </View>
  );
}

function Cell({ children }: { children: ReactNode }): ReactNode {
  const { gridColumns } = useLayout();
  return <View style={[styles.cell, { width: `${100 / gridColumns}%` }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -HALF_GAP },
  sample: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    opacity: 0,
    pointerEvents: 'none',
  },
  cell: { padding: HALF_GAP },
});
