import { corners, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LeadCard } from '@/shared/components/display/card';
import { Text, TextScaleLimit } from '@/shared/components/display/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { AddMiniature, PenMiniature, PrintMiniature, ReviewMiniature } from './miniatures';

export const GUIDE_TOPICS = ['add', 'review', 'pen', 'print'] as const;

const miniatures = {
  add: AddMiniature,
  review: ReviewMiniature,
  pen: PenMiniature,
  print: PrintMiniature,
};

export function GuideCard({ topic }: { topic: (typeof GUIDE_TOPICS)[number] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const Miniature = miniatures[topic];

  return (
    <LeadCard style={styles.card}>
      <View aria-hidden style={[styles.stage, { backgroundColor: colors.well }]}>
        <TextScaleLimit value={1}>
          <Miniature />
        </TextScaleLimit>
      </View>
      <View style={styles.words}>
        <Text kind="headline" role="heading">
          {t(`guide.${topic}Title`)}
        </Text>
        <Text color="textMuted">{t(`guide.${topic}Text`)}</Text>
      </View>
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 'auto', gap: space.s16 },
  stage: {
    height: 232,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s12,
    borderRadius: corners.control,
  },
  words: { minHeight: 116, gap: space.s4 },
});
