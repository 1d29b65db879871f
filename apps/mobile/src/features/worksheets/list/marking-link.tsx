import { sizes, space } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/shared/components/controls/touchable';
import { ProgressTrack } from '@/shared/components/display/linear-progress';
import { Note, Text } from '@/shared/components/display/text';
import type { Worksheet } from '@/shared/core/worksheet';
import { useTranslation } from '@/shared/i18n/use-translation';

interface MarkingLinkProps {
  worksheet: Worksheet;
  style: StyleProp<ViewStyle>;
}

/** Shows how far a worksheet is marked, and opens its marking. */
export function MarkingLink({ worksheet, style }: MarkingLinkProps): ReactNode {
  const { t } = useTranslation();
  const { id, title, markedCount: done, markableCount: total } = worksheet;
  const progress = t('worksheets.markedCount', { done, total });

  return (
    <Touchable
      label={[t('worksheets.mark'), title, progress].join(', ')}
      onPress={() => router.navigate({ pathname: '/worksheet/[id]/mark', params: { id } })}
      style={[styles.link, style]}
    >
      <View style={styles.words}>
        <Text kind="strong" color="accent">
          {t('worksheets.mark')}
        </Text>
        <Note>{progress}</Note>
      </View>
      <ProgressTrack done={done} total={total} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { gap: space.s4, minHeight: sizes.target, padding: space.s12, paddingTop: space.s8 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s8,
  },
});
