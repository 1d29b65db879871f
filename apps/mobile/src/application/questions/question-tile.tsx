import { corners, paperColors, space } from '@ramak/tokens';
import { router } from 'expo-router';
import { createContext, memo, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/shared/components/controls/touchable';
import { Badge } from '@/shared/components/display/badge';
import { cardSurface } from '@/shared/components/display/card';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { Text } from '@/shared/components/display/text';
import { Photo } from '@/shared/components/photos/photo';
import { dayOf } from '@/shared/core/days';
import type { Question, Stage } from '@/shared/core/question';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useApp } from '../app';
import { questionHref, type QuestionList } from './links';
import { shownPhoto } from './shown-photo';

/** The list that the tiles inside belong to. An opened question moves through it. */
export const QuestionListContext = createContext<QuestionList>({ ids: [] });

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
  const list = use(QuestionListContext);
  const isPicked = picking && picking.number > 0;
  const name = [subject, question.topic, question.source].filter(Boolean).join(' · ');

  return (
    <Touchable
      role={picking ? 'checkbox' : 'button'}
      label={`${name}, ${t(`common.${question.stage}`)}`}
      aria-checked={isPicked}
      onPress={picking?.onToggle ?? (() => router.navigate(questionHref(question.id, list)))}
      onLongPress={onLongPress}
      style={[
        cardSurface(colors),
        styles.tile,
        isPicked && [styles.picked, { borderWidth: 2, borderColor: colors.accent }],
      ]}
    >
      <Photo photo={shownPhoto(files, question)} style={styles.photo} />
      <Caption question={question} subject={subject} />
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

/** A line for the subject and the day, then two for the topic and the source. */
function Caption({
  question: { subjectId, topic, source, createdAt },
  subject,
}: Pick<QuestionTileProps, 'question' | 'subject'>): ReactNode {
  const { language } = useTranslation();
  return (
    <View style={styles.caption}>
      <View style={styles.subjectLine}>
        <SubjectDot subjectId={subjectId} />
        <Text kind="tag" color="textMuted" numberOfLines={1} style={styles.subject}>
          {subject ?? ''}
        </Text>
        <Text kind="tag" color="textHint">
          {formatDay(dayOf(createdAt), 'short', language)}
        </Text>
      </View>
      {topic !== null && (
        <Text kind="small" numberOfLines={source === null ? 2 : 1}>
          {topic}
        </Text>
      )}
      {source !== null && (
        // Sources differ at their ends, as "TYT deneme 11" and "TYT deneme 12" do.
        <Text kind="small" color="textHint" numberOfLines={1} ellipsizeMode="middle">
          {source}
        </Text>
      )}
    </View>
  );
}

const EMPTY_LINE = ' ';
const TWO_EMPTY_LINES = ' \n ';

/** Stands in for a question that is not loaded. It needs as much room as any tile of its stage. */
export function BlankTile({ stage = 'wrong' }: { stage?: Stage }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[cardSurface(colors), styles.tile]}>
      <View style={[styles.photo, { backgroundColor: colors.well }]} />
      <View>
        <Text kind="tag" style={styles.subjectLine}>
          {EMPTY_LINE}
        </Text>
        <Text kind="small">{TWO_EMPTY_LINES}</Text>
      </View>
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
  subjectLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s4,
    marginVertical: space.s4 / 2,
  },
  subject: { flex: 1 },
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
