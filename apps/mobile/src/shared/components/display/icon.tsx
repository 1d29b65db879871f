import { corners, sizes, type ColorName } from '@ramak/tokens';
import { SymbolView } from 'expo-symbols';
import { createContext, use, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { useColors } from '@/shared/theme/colors';
import { iconNames, type IconName } from './icon-names';

/** The view that draws a symbol. An entry point can hand in another. */
export const SymbolViewContext = createContext({ SymbolView });

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = sizes.icon }: IconProps): ReactNode {
  const colors = useColors();
  const symbols = use(SymbolViewContext);
  const [ios, android] = iconNames[name];
  // Android draws a symbol as text in a fixed box, which large text would overflow.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;

  return (
    <View aria-hidden>
      <symbols.SymbolView
        name={{ ios, android }}
        size={glyphSize}
        tintColor={colors[color]}
        style={{ width: size, height: size }}
      />
    </View>
  );
}

interface IconDiscProps {
  name: IconName;
  size: number;
  color?: ColorName;
  fill?: ColorName;
}

export function IconDisc({
  name,
  size,
  color = 'accent',
  fill = 'accentTint',
}: IconDiscProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={name} color={color} size={Math.max(sizes.smallIcon, size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.round },
});
