import { corners, sizes, space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useApp } from '@/application/app-context';
import { solutionUri } from '@/application/shown-photo';
import { Answer } from '@/shared/components/answer';
import { Button } from '@/shared/components/button';
import { TextScaleLimit } from '@/shared/components/text';
import type { Question } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { raisedSurface, useColors } from '@/shared/theme/colors';

export function AnswerPill({
  isOpen,
  onPress,
}: {
  isOpen: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <TextScaleLimit value={textScaleLimits.bar}>
      <Button
        kind="plain"
        label={t(isOpen ? 'common.hideAnswer' : 'common.showAnswer')}
        onPress={onPress}
        style={[raisedSurface(colors), styles.pill]}
      />
    </TextScaleLimit>
  );
}

export function AnswerPanel({ question }: { question: Question }): ReactNode {
  const { files } = useApp();
  const colors = useColors();
  return (
    <ScrollView
      style={[styles.panel, { backgroundColor: colors.card, borderColor: colors.rule }]}
      contentContainerStyle={styles.content}
    >
      <Answer answer={question.correctAnswer} solutionUri={solutionUri(files, question)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: sizes.bar,
    paddingHorizontal: space.inset,
    borderRadius: corners.round,
  },
  panel: { flexGrow: 0, borderTopWidth: 1, borderBottomWidth: 1 },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
});
