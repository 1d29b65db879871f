import { corners, sizes, space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { solutionUri } from '@/application/questions/shown-photo';
import { Button } from '@/shared/components/controls/button';
import { RoundButton } from '@/shared/components/controls/round-button';
import { Answer } from '@/shared/components/display/answer';
import { TextScaleLimit } from '@/shared/components/display/text';
import type { Question } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { raisedSurface, useColors } from '@/shared/theme/colors';

export function AnswerPill({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <TextScaleLimit value={textScaleLimits.bar}>
      <Button
        kind="plain"
        label={t('common.showAnswer')}
        onPress={onPress}
        style={[raisedSurface(colors), styles.pill]}
      />
    </TextScaleLimit>
  );
}

interface AnswerPanelProps {
  question: Question;
  onHide: () => void;
}

export function AnswerPanel({ question, onHide }: AnswerPanelProps): ReactNode {
  const { files } = useApp();
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ScrollView
      style={[styles.panel, { backgroundColor: colors.card, borderColor: colors.rule }]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.answer}>
        <Answer
          answer={question.correctAnswer}
          note={question.note}
          solutionUri={solutionUri(files, question)}
        />
      </View>
      <View style={styles.hide}>
        <RoundButton icon="close" label={t('common.hideAnswer')} onPress={onHide} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: sizes.bar,
    paddingHorizontal: space.s16,
    borderRadius: corners.round,
  },
  panel: { flexGrow: 0, borderTopWidth: 1, borderBottomWidth: 1 },
  answer: { flex: 1 },
  hide: { marginTop: -space.s8, marginRight: -space.s12, marginBottom: -space.s12 },
  content: { flexDirection: 'row', paddingHorizontal: space.s20, paddingVertical: space.s12 },
});
