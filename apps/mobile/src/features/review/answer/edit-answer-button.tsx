import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { saveAnswer } from '@/application/questions/save-answer';
import { Button } from '@/shared/components/controls/button';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { RoundButton } from '@/shared/components/controls/round-button';
import { TextField } from '@/shared/components/controls/text-field';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import { letterOf } from '@/shared/core/answers';
import { LETTERS, type Question } from '@/shared/core/question';
import { isNoteTooLong, isTooLong, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';

interface EditAnswerButtonProps {
  question: Question;
  onSaved: () => void;
}

/** Opens a sheet for adding or correcting the answer and the note. */
export function EditAnswerButton({ question, onSaved }: EditAnswerButtonProps): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const sheet = useOverlay();
  const confirm = useConfirm();
  const stored = { answer: question.correctAnswer ?? '', note: question.note ?? '' };
  const [typed, setTyped] = useState(stored);

  const save = useAction('save answer', async () => {
    await saveAnswer(app, question.id, typed);
    onSaved();
    await sheet.close();
  });

  function open(): void {
    setTyped(stored);
    save.clearMessage();
    sheet.open();
  }

  async function reopenUnlessDiscarded(): Promise<void> {
    if (typed.answer === stored.answer && typed.note === stored.note) return;
    const isDiscarded = await confirm({
      title: t('common.leaveTitle'),
      message: t('review.typingWillBeLost'),
      confirmLabel: t('common.discard'),
    });
    if (!isDiscarded) sheet.open();
  }

  return (
    <>
      <RoundButton icon="edit" label={t('review.editAnswer')} onPress={open} />
      <Sheet
        overlay={sheet}
        title={t('review.answerAndNote')}
        onClose={() => sheet.closeThen(() => void reopenUnlessDiscarded())}
        action={
          <>
            <Banner message={save.message} />
            <Button
              label={t('common.save')}
              isBusy={save.isBusy}
              disabled={isNoteTooLong(typed.note) || isTooLong(typed.answer, TEXT_LIMITS.answer)}
              onPress={save.run}
            />
          </>
        }
      >
        <TextField
          multiline
          submitBehavior="blurAndSubmit"
          autoCapitalize="none"
          autoCorrect={false}
          label={t('common.correctAnswer')}
          value={typed.answer}
          limit={TEXT_LIMITS.answer}
          onChangeText={(answer) => setTyped({ ...typed, answer })}
        />
        <ChipWrap>
          {LETTERS.map((letter) => (
            <Chip
              key={letter}
              label={letter}
              isOn={letterOf(typed.answer) === letter}
              onPress={() => setTyped({ ...typed, answer: letter })}
            />
          ))}
        </ChipWrap>
        <TextField
          multiline
          returnKeyType="default"
          label={t('common.note')}
          placeholder={t('review.noteHint')}
          value={typed.note}
          limit={TEXT_LIMITS.note}
          error={
            isNoteTooLong(typed.note) ? t('common.tooLong', { limit: TEXT_LIMITS.note }) : null
          }
          onChangeText={(note) => setTyped({ ...typed, note })}
          style={styles.note}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 96, textAlignVertical: 'top' },
});
