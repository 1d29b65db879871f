import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonKind } from '../controls/button';
import { Card } from '../display/card';
import { IconDisc } from '../display/icon';
import type { IconName } from '../display/icon-names';
import { Note, Text } from '../display/text';
import type { NamedAction } from './banner';

interface BlankSlateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: NamedAction & { kind?: ButtonKind };
}

export function BlankSlate({ icon, title, message, action }: BlankSlateProps): ReactNode {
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
  card: { alignItems: 'center', marginVertical: 'auto', padding: space.section },
  action: { marginTop: space.hair, paddingHorizontal: space.gutter },
});
