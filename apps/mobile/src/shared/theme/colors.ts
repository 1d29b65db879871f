import { palettes, type Palette } from '@ramak/tokens';
import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

export type Scheme = keyof typeof palettes;

/** The system's scheme, unless a part of the app has its own, such as the always dark camera. */
export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

/** The surface of whatever floats over a screen: sheets, dialogs and trays. */
export function raisedSurface(colors: Palette): ViewStyle {
  return {
    backgroundColor: colors.card,
    borderColor: colors.rule,
    borderWidth: 1,
    boxShadow: `0px 4px 16px ${colors.shadow}`,
  };
}
