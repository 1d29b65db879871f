import { corners, sizes, space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeQuestion, openQuestionAfter } from '@/application/draft/change-draft';
import { ChoiceKey } from '@/shared/components/controls/choice-key';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { Field, TextField } from '@/shared/components/controls/text-field';
import { Touchable } from '@/shared/components/controls/touchable';
import { Icon } from '@/shared/components/display/icon';
import { Text } from '@/shared/components/display/text';
import { letterOf } from '@/shared/core/answers';
import type { DraftQuestion } from '@/shared/core/draft/records';
import { LETTERS, type Letter } from '@/shared/core/question';
import { TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { useDraft, useDraftStore } from '../draft/draft-context';

const MAX_FIELD_HEIGHT = 2 * sizes.control;

/** A to E, or a text field for any other answer. Giving the answer opens the next question. */
export function AnswerField({ question: { id, answer } }: { question: DraftQuestion }): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const isLast = useDraft((draft) => draft.questionIds.at(-1) === id);
  /** The student's choice between the two, which holds for one question. */
  const [choice, setChoice] = useState<{ id: number | null; isTyping: boolean }>({
    id: null,
    isTyping: false,
  });
  const chosen = letterOf(answer);
  const isTyping = choice.id === id ? choice.isTyping : answer !== '' && !chosen;

  function pick(letter: Letter): void {
    haptics.picked();
    changeQuestion(store, id, { answer: letter === chosen ? '' : letter });
    if (letter !== chosen) openQuestionAfter(store, id);
  }

  function type(text: string): void {
    setChoice({ id, isTyping: true });
    changeQuestion(store, id, { answer: text });
  }

  function typeNext(): void {
    openQuestionAfter(store, id);
    setChoice({ id: store.state.getState().openQuestionId, isTyping: true });
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        {isTyping ? (
          <TextField
            multiline
            autoFocus={choice.id === id}
            // An answer such as "x = 2" must not be capitalised or corrected.
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            label={t('draft.answer')}
            limit={TEXT_LIMITS.answer}
            value={answer}
            onChangeText={type}
            onSubmitEditing={typeNext}
            style={styles.text}
          />
        ) : (
          <Field label={t('draft.answer')}>
            <DoubleTapGuard step={id} style={styles.letters}>
              {LETTERS.map((letter) => (
                <ChoiceKey
                  key={letter}
                  label={letter}
                  textKind="heading"
                  isOn={letter === chosen}
                  onPress={() => pick(letter)}
                  style={styles.letter}
                />
              ))}
            </DoubleTapGuard>
          </Field>
        )}
      </View>
      <ChoiceToggle isTyping={isTyping} onPress={() => setChoice({ id, isTyping: !isTyping })} />
    </View>
  );
}

function ChoiceToggle({
  isTyping,
  onPress,
}: {
  isTyping: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t(isTyping ? 'draft.pickLetter' : 'draft.typeAnswer')}
      onPress={onPress}
      style={styles.toggle}
    >
      {isTyping ? (
        <Text kind="tag" color="accent">
          A–E
        </Text>
      ) : (
        <Icon name="keyboard" color="accent" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The margin leaves five letters their 44 points on the narrowest phone.
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s4, marginRight: -space.s4 },
  field: { flex: 1 },
  text: { maxHeight: MAX_FIELD_HEIGHT },
  letters: { flexDirection: 'row', gap: space.s4 },
  letter: { flexBasis: 0, minHeight: sizes.control },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.target,
    height: sizes.control,
    borderRadius: corners.control,
  },
});
