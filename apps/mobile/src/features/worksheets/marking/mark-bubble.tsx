import { sizes, type ColorName } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/shared/components/controls/touchable';
import { Icon } from '@/shared/components/display/icon';
import type { IconName } from '@/shared/components/display/icon-names';
import type { Result } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { circleOf } from '@/shared/theme/circle';
import { useColors } from '@/shared/theme/colors';

const looks: Record<Result, { icon: IconName; fill: ColorName }> = {
  unsolved: { icon: 'close', fill: 'wrong' },
  solved: { icon: 'tick', fill: 'accent' },
};

interface MarkBubbleProps {
  number: number;
  result: Result;
  isFilled: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** A circle to fill in, as on an optical form. */
export function MarkBubble({
  number,
  result,
  isFilled,
  disabled,
  onPress,
}: MarkBubbleProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, fill } = looks[result];

  return (
    <Touchable
      role="checkbox"
      label={t('worksheets.questionMark', { number, result: t(`common.${result}`) })}
      aria-checked={isFilled}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.bubble,
          isFilled
            ? { backgroundColor: colors[fill] }
            : { borderWidth: 1, borderColor: colors.edge },
        ]}
      >
        <Icon name={icon} color={isFilled ? 'onAccent' : 'textHint'} size={sizes.smallIcon} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: circleOf(sizes.target),
  bubble: circleOf(30),
});
