import { corners, paperColors, space } from '@ramak/tokens';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/shared/components/controls/touchable';
import { Badge } from '@/shared/components/display/badge';
import { cardSurface } from '@/shared/components/display/card';
import { Text } from '@/shared/components/display/text';
import { Photo } from '@/shared/components/photos/photo';
import type { Question, Stage } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useApp } from '../app';
import { shownPhoto } from './shown-photo';

interface QuestionTileProps {
  question: Question;
  subject: string | null;
  /** While selecting, a tap toggles the tile instead of opening it. `number` is 0 if it is not picked. */
  picking?: { number: number; onToggle: () => void };
  onLongPress?: () => void;
}

export const QuestionTile = memo(function QuestionTile({
  question,
  subject,
  picking,
  onLongPress,
}: QuestionTileProps): ReactNode {
  const { files } = useApp();
  const { t } = useTranslation();
  const colors = useColors();
  const isPicked = picking && picking.number > 0;
  const caption = [subject, question.topic].filter(Boolean).join(' · ');

  return (
    <Touchable
      role={picking ? 'checkbox' : 'button'}
      label={`${caption}, ${t(`common.${question.stage}`)}`}
      aria-checked={isPicked}
      onPress={
        picking?.onToggle ??
        (() => router.navigate({ pathname: '/question/[id]', params: { id: question.id } }))
      }
      onLongPress={onLongPress}
      style={[
        cardSurface(colors),
        styles.tile,
        isPicked && [styles.picked, { borderWidth: 2, borderColor: colors.accent }],
      ]}
    >
      <Photo photo={shownPhoto(files, question)} style={styles.photo} />
      <Text kind="small" numberOfLines={2} style={styles.caption}>
        {caption}
      </Text>
      <Badge kind={question.stage} />
      {picking && (
        <View
          style={[
            styles.disc,
            isPicked
              ? { backgroundColor: colors.accent, borderColor: colors.accent }
              : { borderColor: colors.edge },
          ]}
        >
          {isPicked && (
            <Text kind="tag" color="onAccent">
              {picking.number}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
});

const TWO_EMPTY_LINES = ' \n ';

/** Stands in for a question that is not loaded. It needs as much room as any tile of its stage. */
export function BlankTile({ stage = 'wrong' }: { stage?: Stage }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[cardSurface(colors), styles.tile]}>
      <View style={[styles.photo, { backgroundColor: colors.well }]} />
      <Text kind="small">{TWO_EMPTY_LINES}</Text>
      <View style={styles.invisible}>
        <Badge kind={stage} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 6, padding: space.s8 },
  picked: { padding: space.s8 - 1 },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: space.s8 },
  caption: { flexGrow: 1 },
  invisible: { opacity: 0 },
  disc: {
    position: 'absolute',
    top: space.s4,
    right: space.s4,
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: space.s4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: corners.round,
    backgroundColor: paperColors.photoGround,
  },
});
