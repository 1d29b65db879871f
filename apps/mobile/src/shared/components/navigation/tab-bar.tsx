import { corners, textScaleLimits } from '@ramak/tokens';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StringKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { Touchable } from '../controls/touchable';
import { Icon } from '../display/icon';
import type { IconName } from '../display/icon-names';
import { Text, TextScaleLimit } from '../display/text';

const tabs: { route: string; icon: IconName; label: StringKey }[] = [
  { route: 'index', icon: 'home', label: 'common.home' },
  { route: 'archive', icon: 'archive', label: 'common.archive' },
  { route: 'pdfs', icon: 'document', label: 'common.pdfs' },
  { route: 'profile', icon: 'profile', label: 'common.profile' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const surface = {
    backgroundColor: colors.card,
    borderTopColor: colors.rule,
    paddingBottom: insets.bottom,
  };

  function open(name: string): void {
    // If the tab is already open, this event scrolls it to the top.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <TextScaleLimit value={textScaleLimits.figure}>
      <View role="tablist" style={[styles.bar, surface]}>
        {tabs.map(({ route, icon, label }) => {
          const isActive = state.routes[state.index]?.name === route;
          const color = isActive ? 'accent' : 'textHint';
          return (
            <Touchable
              key={route}
              role="tab"
              label={t(label)}
              aria-selected={isActive}
              onPress={() => open(route)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.pill,
                  { backgroundColor: isActive ? colors.accentTint : 'transparent' },
                ]}
              >
                <Icon name={icon} color={color} />
              </View>
              <Text kind="tag" color={color}>
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: 160,
    minHeight: 61,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pill: {
    width: 56,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.round,
  },
});
