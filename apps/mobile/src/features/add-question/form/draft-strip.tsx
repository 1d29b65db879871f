import { corners, sizes, space } from '@ramak/tokens';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { openQuestion } from '@/application/draft/change-draft';
import { openIndexOf } from '@/application/draft/draft-store';
import { PRESSED_SCALE, Touchable } from '@/shared/components/controls/touchable';
import { Icon } from '@/shared/components/display/icon';
import { Text, TextScaleLimit } from '@/shared/components/display/text';
import { letterOf } from '@/shared/core/answers';
import { normalizeText } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useLayout } from '@/shared/theme/use-layout';
import { useDraft, useDraftQuestion, useDraftStore } from '../draft/draft-context';
import { DraftPhotoView, FRAMELESS } from '../photo/draft-photo-view';

const TILE = { width: 52, height: 56 };
const STRIDE = TILE.width + space.s4;

/** Jumps between a batch's questions, and shows which still lack an answer. */
export const DraftStrip = memo(function DraftStrip(): ReactNode {
  const { gutter } = useLayout();
  const questionIds = useDraft((draft) => draft.questionIds);
  const openIndex = useDraft(openIndexOf);
  const list = useRef<FlatList<number>>(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    const offset = gutter + (openIndex + 0.5) * STRIDE - width / 2;
    if (width > 0) list.current?.scrollToOffset({ offset: Math.max(0, offset) });
  }, [gutter, openIndex, width]);

  if (questionIds.length < 2) return null;
  return (
    <FlatList
      ref={list}
      horizontal
      data={questionIds}
      extraData={openIndex}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, length: STRIDE, offset: gutter + index * STRIDE })}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.list, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ paddingHorizontal: gutter }}
      renderItem={({ item, index }) => (
        <Tile questionId={item} number={index + 1} isOpen={index === openIndex} />
      )}
    />
  );
});

interface TileProps {
  questionId: number;
  number: number;
  isOpen: boolean;
}

const Tile = memo(function Tile({ questionId, number, isOpen }: TileProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const store = useDraftStore();
  const question = useDraftQuestion(questionId);
  if (!question) return null;
  const isAnswered = normalizeText(question.answer) !== '';
  const letter = letterOf(question.answer);

  return (
    <Touchable
      label={t(isAnswered ? 'draft.question' : 'draft.unanswered', { number })}
      aria-selected={isOpen}
      onPress={() => openQuestion(store, questionId)}
      pressedStyle={PRESSED_SCALE}
      style={[styles.tile, { borderColor: isOpen ? colors.accent : colors.rule }]}
    >
      <DraftPhotoView photoId={question.photoId} style={FRAMELESS} />
      <View
        style={[
          styles.caption,
          { backgroundColor: isAnswered ? colors.accentTint : colors.dueTint },
        ]}
      >
        <TextScaleLimit value={1}>
          <Text kind="tag" color="textMuted">
            {number}
          </Text>
          {!isAnswered && (
            <Text kind="tag" color="due">
              ?
            </Text>
          )}
          {letter && (
            <Text kind="tag" color="accent">
              {letter}
            </Text>
          )}
          {isAnswered && !letter && <Icon name="tick" color="accent" size={sizes.smallIcon} />}
        </TextScaleLimit>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  tile: {
    ...TILE,
    marginRight: space.s4,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: corners.control,
  },
  caption: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
