import { corners, sizes, space, type ColorName } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stage } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { Icon } from './icon';
import type { IconName } from './icon-names';
import { Text } from './text';

type BadgeKind = Stage | 'due' | 'pro';

export const badgeLooks: Record<BadgeKind, { name: IconName; color: ColorName; fill: ColorName }> =
  {
    wrong: { name: 'close', color: 'wrong', fill: 'wrongTint' },
    revisited: { name: 'repeat', color: 'revisited', fill: 'revisitedTint' },
    closed: { name: 'tick', color: 'accent', fill: 'accentTint' },
    check: { name: 'seal', color: 'onAccent', fill: 'accent' },
    due: { name: 'clock', color: 'due', fill: 'dueTint' },
    pro: { name: 'pro', color: 'onAccent', fill: 'accent' },
  };

export function Badge({ kind }: { kind: BadgeKind }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { name, color, fill } = badgeLooks[kind];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon name={name} color={color} size={sizes.smallIcon} />
      <Text kind="tag" color={color} style={styles.label}>
        {t(`common.${kind}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.s4,
    minHeight: 24,
    paddingHorizontal: space.s8,
    borderRadius: corners.badge,
  },
  label: { flexShrink: 1 },
});
