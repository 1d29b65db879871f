import { fonts, textScaleLimits, typeScale, type ColorName, type TypeName } from '@ramak/tokens';
import { createContext, use, type ReactNode } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text as NativeText,
  type StyleProp,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';

/** The maximum font scale of the text inside. Pinned bars lower it. */
export const TextScaleLimit = createContext(textScaleLimits.body);

const ownScaleLimits: Partial<Record<TypeName, number>> = {
  figure: textScaleLimits.figure,
  headline: textScaleLimits.bar,
};

const NON_JOINER = '\u200C';

interface TextProps extends Omit<NativeTextProps, 'children'> {
  kind?: TypeName;
  color?: ColorName;
  isCentered?: boolean;
  children: string | number;
}

export function Text({
  kind = 'prose',
  color = 'text',
  isCentered,
  allowFontScaling = true,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const colors = useColors();
  const { language } = useTranslation();
  const scaleLimit = Math.min(use(TextScaleLimit), ownScaleLimits[kind] ?? Infinity);
  const type: TextStyle = typeScale[kind];

  let text = String(children);
  if (kind === 'overline') text = text.toLocaleUpperCase(language);
  // The serif's "fi" ligature hides the dot that tells i from ı, and React Native's renderer
  // ignores `fontVariant: ['no-common-ligatures']`.
  if (type.fontFamily === fonts.serif) text = text.replaceAll('fi', `f${NON_JOINER}i`);

  const styles: StyleProp<TextStyle> = [
    type,
    { color: colors[color] },
    isCentered && { textAlign: 'center' },
    style,
  ];
  const isScaledHere = allowFontScaling && Platform.OS === 'android';

  return (
    <NativeText
      allowFontScaling={allowFontScaling && !isScaledHere}
      maxFontSizeMultiplier={scaleLimit}
      style={isScaledHere ? scaled(StyleSheet.flatten(styles), scaleLimit) : styles}
      {...rest}
    >
      {text}
    </NativeText>
  );
}

/**
 * Android 14 scales large measures less than small ones, so the line grows less than the font and
 * clips g and ş. It also ignores the maximum font scale for the line.
 */
function scaled(style: TextStyle, scaleLimit: number): TextStyle {
  const scale = Math.min(PixelRatio.getFontScale(), scaleLimit);
  const { fontSize, lineHeight, letterSpacing } = style;
  return {
    ...style,
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
    letterSpacing: letterSpacing && letterSpacing * scale,
  };
}

/** Small, muted text for an explanation. */
export function Note(props: Omit<TextProps, 'kind' | 'color'>): ReactNode {
  return <Text kind="small" color="textMuted" {...props} />;
}
