import { sizes, space } from '@ramak/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { markEntry } from '@/application/worksheets/marks';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { Touchable } from '@/shared/components/controls/touchable';
import { Icon } from '@/shared/components/display/icon';
import { Note, Text } from '@/shared/components/display/text';
import { Banner } from '@/shared/components/status/banner';
import type { Question, Result } from '@/shared/core/question';
import { lengthOf } from '@/shared/core/text';
import { hasFinalMark, type WorksheetEntry } from '@/shared/core/worksheet';
import type { Translate } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { MarkBubble } from './mark-bubble';

/** In the same order as on the solving screen. */
const CHOICES: Result[] = ['unsolved', 'solved'];
/** A longer answer is set smaller, and takes the topic's place. */
const SHORT_ANSWER = 6;

interface EntryRowProps {
  worksheetId: number;
  entry: WorksheetEntry;
  onOpen: (number: number) => void;
}

export const EntryRow = memo(function EntryRow({
  worksheetId,
  entry,
  onOpen,
}: EntryRowProps): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const { number, question, mark } = entry;
  const answer = describeAnswer(question, t);
  const isShort = lengthOf(answer) <= SHORT_ANSWER;

  const toggle = useAction('mark worksheet', (result: Result) => {
    haptics.picked();
    return markEntry(app, worksheetId, number, result === mark ? null : result);
  });

  return (
    <>
      <View style={styles.row}>
        <Touchable
          label={`${t('worksheets.question', { number })}, ${answer}`}
          disabled={!question}
          onPress={() => onOpen(number)}
          style={styles.link}
        >
          <Text kind="count" color="textMuted" style={styles.number}>
            {number}
          </Text>
          <Text kind={isShort ? 'heading' : 'small'} numberOfLines={2} style={styles.answer}>
            {answer}
          </Text>
          <Note numberOfLines={1} style={styles.topic}>
            {isShort && question?.topic ? question.topic : ''}
          </Note>
          {question && <Icon name="forward" color="textHint" size={sizes.smallIcon} />}
        </Touchable>
        <DoubleTapGuard
          step={CHOICES.findIndex((choice) => choice === mark)}
          style={styles.bubbles}
        >
          {CHOICES.map((choice) => (
            <MarkBubble
              key={choice}
              number={number}
              result={choice}
              isFilled={choice === mark}
              disabled={!question || hasFinalMark(entry)}
              onPress={() => toggle.run(choice)}
            />
          ))}
        </DoubleTapGuard>
      </View>
      <Banner message={toggle.message} />
    </>
  );
});

function describeAnswer(question: Question | null, t: Translate): string {
  if (!question) return t('worksheets.questionDeleted');
  if (question.correctAnswer !== null) return question.correctAnswer;
  if (question.solutionPhoto) return t('worksheets.seeSolution');
  return question.note === null ? '—' : t('worksheets.seeNote');
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s12,
    minHeight: sizes.target,
    paddingLeft: space.s12,
    paddingRight: space.s4,
  },
  number: { minWidth: space.s20, textAlign: 'right' },
  answer: { flexShrink: 1, minWidth: space.s16 },
  topic: { flex: 1 },
  bubbles: { flexDirection: 'row', paddingRight: space.s4 },
});
