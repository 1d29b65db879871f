import { fonts, textScaleLimits, typeScale, type ColorName, type TypeName } from '@ramak/tokens';
import { createContext, use, type ReactNode } from 'react';
import {
  PixelRatio,
  Platform,
  Text as NativeText,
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

  return (
    <NativeText
      maxFontSizeMultiplier={scaleLimit}
      style={[
        type,
        { color: colors[color], lineHeight: lineHeightWithin(scaleLimit, kind) },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    >
      {text}
    </NativeText>
  );
}

/** Android applies the maximum font scale to the font size, but not to the line height. */
function lineHeightWithin(scaleLimit: number, kind: TypeName): number {
  const excess = Platform.OS === 'android' ? PixelRatio.getFontScale() / scaleLimit : 1;
  return typeScale[kind].lineHeight / Math.max(1, excess);
}

/** Small, muted text for an explanation. */
export function Note(props: Omit<TextProps, 'kind' | 'color'>): ReactNode {
  return <Text kind="small" color="textMuted" {...props} />;
}
