import { corners, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LeadCard } from '@/shared/components/display/card';
import { Text, TextScaleLimit } from '@/shared/components/display/text';
import { clamp } from '@/shared/core/canvas/geometry';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { AddMiniature, PenMiniature, PrintMiniature, ReviewMiniature } from './miniatures';

export const GUIDE_TOPICS = ['add', 'review', 'pen', 'print'] as const;

const PICTURE_HEIGHT = 232;
const MIN_PICTURE_SCALE = 0.6;
/** The bars, the buttons and the card's words. On a short phone the picture gives way to them. */
const HEIGHT_AROUND_PICTURE = 460;

const miniatures = {
  add: AddMiniature,
  review: ReviewMiniature,
  pen: PenMiniature,
  print: PrintMiniature,
};

export function GuideCard({ topic }: { topic: (typeof GUIDE_TOPICS)[number] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const Miniature = miniatures[topic];
  const scale = clamp((height - HEIGHT_AROUND_PICTURE) / PICTURE_HEIGHT, MIN_PICTURE_SCALE, 1);

  return (
    <LeadCard style={styles.card}>
      <View
        aria-hidden
        style={[styles.stage, { height: PICTURE_HEIGHT * scale, backgroundColor: colors.well }]}
      >
        <View style={[styles.picture, { transform: [{ scale }] }]}>
          <TextScaleLimit value={1}>
            <Miniature />
          </TextScaleLimit>
        </View>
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
  stage: { justifyContent: 'center', borderRadius: corners.control },
  picture: {
    height: PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s12,
  },
  words: { minHeight: 116, gap: space.s4 },
});
