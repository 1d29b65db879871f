import { corners, space, type Palette } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useColors } from '@/shared/theme/colors';

/** The flat, bordered surface of a card, for a control that looks like one. */
export function cardSurface(colors: Palette): ViewStyle {
  return {
    backgroundColor: colors.card,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: corners.card,
  };
}

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const colors = useColors();
  return <View style={[cardSurface(colors), styles.card, style]} {...rest} />;
}

interface LeadCardProps extends ViewProps {
  /** Turns the bookmark from green to gold. */
  hasWorkWaiting?: boolean;
}

/** The main card of a screen, with a bookmark on its top edge. */
export function LeadCard({ hasWorkWaiting, style, children, ...rest }: LeadCardProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.lead, { backgroundColor: colors.card, borderColor: colors.rule }, style]}
      {...rest}
    >
      <View
        style={[
          styles.bookmark,
          { backgroundColor: hasWorkWaiting ? colors.dueMark : colors.accent },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.s16, gap: space.s12 },
  lead: {
    gap: space.s12,
    borderWidth: 1,
    padding: space.s20,
    borderTopLeftRadius: corners.badge,
    borderTopRightRadius: corners.sheet,
    borderBottomRightRadius: corners.badge,
    borderBottomLeftRadius: corners.sheet,
  },
  bookmark: {
    position: 'absolute',
    top: -1,
    right: 24,
    width: 64,
    height: 4,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
  },
});
