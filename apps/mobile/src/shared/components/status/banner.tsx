import { corners, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/shared/theme/colors';
import { Button } from '../controls/button';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { useAnnouncement } from './use-announcement';

export interface NamedAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  /** Nothing is drawn without one. */
  message: string | null;
  /** `info` is for being offline, permissions and limits. */
  kind?: 'failure' | 'info';
  action?: NamedAction;
}

export function Banner({ message, kind = 'failure', action }: BannerProps): ReactNode {
  const colors = useColors();
  const isFailure = kind === 'failure';
  useAnnouncement(message);

  if (message === null) return null;
  return (
    <View
      style={[styles.banner, { backgroundColor: isFailure ? colors.errorTint : colors.dueTint }]}
    >
      <View accessible role="alert" style={styles.content}>
        <Icon name={isFailure ? 'warning' : 'info'} color={isFailure ? 'error' : 'due'} size={20} />
        <Text kind="small" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button kind="plain" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.s12, borderRadius: corners.control },
  content: { flexDirection: 'row', gap: space.s8 },
  message: { flex: 1 },
  action: { alignSelf: 'flex-end', marginBottom: -space.s8 },
});
