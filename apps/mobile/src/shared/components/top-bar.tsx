import { sizes, space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
import { useLayout } from '../theme/use-layout';
import { RoundButton } from './round-button';
import { Text, TextScaleLimit } from './text';
import { useLeave } from './use-leave';

interface TopBarProps {
  title: string;
  subtitle?: string;
  /** A modal screen closes; a pushed one goes back. */
  exit?: 'back' | 'close';
  action?: ReactNode;
}

export function TopBar({ title, subtitle, exit = 'back', action }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const leave = useLeave();
  // Equal sides centre the title. Large text needs that room for the action's label.
  const side = !useLayout().hasLargeText && styles.equalSide;

  return (
    <TextScaleLimit value={textScaleLimits.bar}>
      <View style={styles.bar}>
        <View style={side}>
          <RoundButton icon={exit} label={t(`common.${exit}`)} onPress={leave} />
        </View>
        <View style={[styles.words, { maxWidth: action ? '56%' : '72%' }]}>
          <Text kind="heading" role="heading" numberOfLines={2} isCentered>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text kind="tag" color="textHint" numberOfLines={1} isCentered>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={[side, styles.action]}>{action}</View>
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.bar,
    paddingHorizontal: space.tight,
  },
  equalSide: { flex: 1 },
  words: { flexShrink: 1, padding: space.hair },
  action: { flexDirection: 'row', justifyContent: 'flex-end', minWidth: sizes.target },
});
