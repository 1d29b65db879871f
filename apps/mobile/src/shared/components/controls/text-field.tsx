import { corners, sizes, space, textScaleLimits, typeScale } from '@ramak/tokens';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { lengthOf, normalizeText } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { Icon } from '../display/icon';
import { Note, Text } from '../display/text';
import { useAnnouncement } from '../status/use-announcement';

const COUNTER_THRESHOLD = 0.8;

/** While this is false, a field with `autoFocus` waits. */
export const CanShowKeyboard = createContext(true);

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** In code points. Longer text is not cut off, but shows an error. */
  limit: number;
  error?: string | null;
}

export function TextField({ label, value, limit, error, ...rest }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const length = lengthOf(normalizeText(value));
  const message = length > limit ? t('common.tooLong', { limit }) : error;

  const counter = length >= limit * COUNTER_THRESHOLD && (
    <Text kind="count" color={length > limit ? 'error' : 'textHint'}>
      {`${length} / ${limit}`}
    </Text>
  );

  return (
    <Field label={label} aside={counter} error={message}>
      <InputBox aria-label={label} value={value} isInvalid={Boolean(message)} {...rest} />
    </Field>
  );
}

export function InputBox({
  isInvalid,
  autoFocus,
  style,
  ...rest
}: TextInputProps & { isInvalid?: boolean }): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const markColor = isInvalid ? colors.error : colors.accent;
  const input = useRef<TextInput>(null);
  const canShowKeyboard = use(CanShowKeyboard);
  const [focusesLater] = useState(autoFocus && !canShowKeyboard);

  useEffect(() => {
    if (focusesLater && canShowKeyboard) input.current?.focus();
  }, [focusesLater, canShowKeyboard]);

  return (
    <TextInput
      ref={input}
      autoFocus={autoFocus && !focusesLater}
      returnKeyType="done"
      maxFontSizeMultiplier={textScaleLimits.body}
      placeholderTextColor={colors.textHint}
      cursorColor={colors.accent}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: colors.edge, color: colors.text },
        (isFocused || isInvalid) && {
          borderColor: markColor,
          outlineColor: markColor,
          outlineWidth: 1,
        },
        style,
      ]}
      {...rest}
    />
  );
}

interface FieldProps {
  label: string;
  aside?: ReactNode;
  error?: string | null;
  children: ReactNode;
}

/** Any input of a form, with its label above and its error below. */
export function Field({ label, aside, error, children }: FieldProps): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.head}>
        <Note style={styles.shrinking}>{label}</Note>
        {aside}
      </View>
      {children}
      {error ? (
        <View accessible role="alert" style={styles.error}>
          <Icon name="warning" color="error" size={sizes.smallIcon} />
          <Text kind="small" color="error" style={styles.shrinking}>
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.s8 },
  head: { flexDirection: 'row', justifyContent: 'space-between', gap: space.s8 },
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.s12,
    paddingVertical: space.s8,
    borderRadius: corners.control,
    borderWidth: 1,
    fontSize: typeScale.prose.fontSize,
  },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
});
