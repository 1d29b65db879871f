import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonKind } from '../controls/button';
import { Card } from '../display/card';
import { IconDisc } from '../display/icon';
import type { IconName } from '../display/icon-names';
import { Note, Text } from '../display/text';
import type { NamedAction } from './banner';

interface EmptyMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action?: NamedAction & { kind?: ButtonKind };
}

export function EmptyMessage({ icon, title, message, action }: EmptyMessageProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconDisc name={icon} size={56} />
      <Text kind="heading" role="heading" isCentered>
        {title}
      </Text>
      <Note isCentered>{message}</Note>
      {action && <Button kind="soft" {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', marginVertical: 'auto', padding: space.s28 },
  action: { marginTop: space.s4, paddingHorizontal: space.s20 },
});
