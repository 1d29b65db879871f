import { corners, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/controls/button';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { Icon } from '@/shared/components/display/icon';
import type { IconName } from '@/shared/components/display/icon-names';
import { Text } from '@/shared/components/display/text';
import type { NamedAction } from '@/shared/components/status/banner';
import { useColors } from '@/shared/theme/colors';

interface QuietNoticeProps {
  icon: IconName;
  message: string;
  accept: NamedAction;
  decline: NamedAction;
}

/** A suggestion that the student may decline. Unlike a `Banner`, it is not announced. */
export function QuietNotice({ icon, message, accept, decline }: QuietNoticeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.notice, { backgroundColor: colors.well }]}>
      <View style={styles.content}>
        <Icon name={icon} color="textMuted" size={20} />
        <Text kind="small" style={styles.message}>
          {message}
        </Text>
      </View>
      <DoubleTapGuard style={styles.buttons}>
        <Button kind="plain" {...decline} />
        <Button kind="plain" {...accept} />
      </DoubleTapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.s12, paddingBottom: 0, borderRadius: corners.control },
  content: { flexDirection: 'row', gap: space.s8 },
  message: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
