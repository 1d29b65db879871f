import { sizes, space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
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

  return (
    <TextScaleLimit value={textScaleLimits.bar}>
      <View style={styles.bar}>
        <View style={styles.side}>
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
        <View style={[styles.side, styles.action]}>{action}</View>
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.bar,
    paddingHorizontal: space.tight,
  },
  side: { flex: 1, flexDirection: 'row' },
  words: { padding: space.hair },
  action: { justifyContent: 'flex-end' },
});
