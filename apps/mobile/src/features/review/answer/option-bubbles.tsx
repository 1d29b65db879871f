import { sizes, type ColorName } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/shared/components/controls/touchable';
import { Text } from '@/shared/components/display/text';
import { LETTERS, type Letter } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { circleOf } from '@/shared/theme/circle';
import { useColors } from '@/shared/theme/colors';
import { haptics } from '@/shared/theme/haptics';

const BUBBLE_SIZE = 38;

const looks = {
  empty: { text: 'text', fill: 'card', border: 'edge' },
  chosen: { text: 'page', fill: 'text', border: 'text' },
  correct: { text: 'onAccent', fill: 'accent', border: 'accent' },
  wrong: { text: 'wrong', fill: 'wrongTint', border: 'wrong' },
  unused: { text: 'textHint', fill: 'page', border: 'rule' },
} satisfies Record<string, Record<string, ColorName>>;

interface OptionBubblesProps {
  chosen: Letter | null;
  /** `null` while the answer is hidden. */
  correct: Letter | null;
  /** The answer has been seen, so it is too late to choose. */
  isLocked: boolean;
  onChoose: (letter: Letter) => void;
}

/** A to E, as on an optical form. */
export function OptionBubbles({
  chosen,
  correct,
  isLocked,
  onChoose,
}: OptionBubblesProps): ReactNode {
  const { t } = useTranslation();

  function lockedLook(letter: Letter): keyof typeof looks {
    if (letter === correct) return 'correct';
    if (letter !== chosen) return 'unused';
    return correct === null ? 'chosen' : 'wrong';
  }

  function choose(letter: Letter): void {
    haptics.picked();
    onChoose(letter);
  }

  return (
    // Once locked, the bubbles only repeat what the answer panel says in words.
    <View aria-hidden={isLocked} style={styles.row}>
      {LETTERS.map((letter) =>
        isLocked ? (
          <View key={letter} style={styles.target}>
            <Bubble letter={letter} look={lockedLook(letter)} />
          </View>
        ) : (
          <Touchable
            key={letter}
            label={t('review.option', { letter })}
            onPress={() => choose(letter)}
            style={styles.target}
          >
            <Bubble letter={letter} look="empty" />
          </Touchable>
        ),
      )}
    </View>
  );
}

function Bubble({ letter, look }: { letter: Letter; look: keyof typeof looks }): ReactNode {
  const colors = useColors();
  const { text, fill, border } = looks[look];
  return (
    <View style={[styles.bubble, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      <Text kind="strong" color={text}>
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, justifyContent: 'space-between' },
  target: circleOf(sizes.target),
  bubble: { ...circleOf(BUBBLE_SIZE), borderWidth: 1.5 },
});
