import { sizes, space, textScaleLimits } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTranslation } from '@/shared/i18n/use-translation';
import { RoundButton } from '../controls/round-button';
import { Text, TextScaleLimit } from '../display/text';
import { useLeave } from './use-leave';

/** The style of a top bar, exported for screens that build their own. */
export const BAR_ROW: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'space-between',
  minHeight: sizes.bar,
  paddingHorizontal: space.s8,
};

interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Stands before the title, as a subject's dot does. */
  marker?: ReactNode;
  /** Follows the subtitle. */
  subtitleMarker?: ReactNode;
  /** A modal screen closes; a pushed one goes back. */
  exit?: 'back' | 'close';
  action?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  marker,
  subtitleMarker,
  exit = 'back',
  action,
}: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const leave = useLeave();
  // To centre the title, the exit button is as wide as the action. It shrinks for a long title.
  const [actionWidth, setActionWidth] = useState(sizes.target);

  return (
    <TextScaleLimit value={textScaleLimits.bar}>
      <View style={BAR_ROW}>
        <View style={[styles.exit, { width: actionWidth }]}>
          <RoundButton icon={exit} label={t(`common.${exit}`)} onPress={leave} />
        </View>
        <View style={styles.text}>
          <View style={styles.line}>
            {marker}
            <Text kind="heading" role="heading" numberOfLines={2} isCentered style={styles.words}>
              {title}
            </Text>
          </View>
          {subtitle !== undefined && (
            <View style={styles.line}>
              <Text kind="tag" color="textHint" numberOfLines={1} style={styles.words}>
                {subtitle}
              </Text>
              {subtitleMarker}
            </View>
          )}
        </View>
        <View
          onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}
          style={styles.action}
        >
          {action}
        </View>
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  exit: { flexShrink: 1000, minWidth: sizes.target },
  text: { flexShrink: 1, padding: space.s4 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  words: { flexShrink: 1 },
  action: { minWidth: sizes.target },
});
