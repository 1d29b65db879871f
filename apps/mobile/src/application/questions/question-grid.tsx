import { space } from '@ramak/tokens';
import { useScrollToTop } from 'expo-router';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Loaded } from '@/shared/components/status/loaded';
import type { Question } from '@/shared/core/question';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { useColors } from '@/shared/theme/colors';
import { useLayout } from '@/shared/theme/use-layout';
import { GridRow, HALF_GAP, SampleRow } from './grid-row';
import { QuestionListContext } from './question-tile';
import { useMatchCount, useQuestionsAround } from './use-questions-around';

const ESTIMATED_ROW_HEIGHT = 208;

interface QuestionGridProps {
  /** A new object scrolls the grid to the top, so it must keep its identity between renders. */
  filter: QuestionFilter;
  header: ReactElement;
  /** Stays at the top once the header has scrolled away. */
  pinned?: ReactNode;
  whenEmpty?: ReactNode;
  renderTile: (question: Question) => ReactNode;
}

/**
 * The questions that pass a filter, newest first. The list has rows of one height for all of
 * them, with blank tiles for those that are not loaded, so loading or dropping a page moves nothing.
 */
export function QuestionGrid({
  filter,
  header,
  pinned,
  whenEmpty,
  renderTile,
}: QuestionGridProps): ReactNode {
  const colors = useColors();
  const { gutter, gridColumns } = useLayout();
  const list = useRef<SectionList<number>>(null);
  useScrollToTop(list);

  const [headerHeight, measureHeader] = useHeight(0);
  const [pinnedHeight, measurePinned] = useHeight(0);
  const [rowHeight, measureRow] = useHeight(ESTIMATED_ROW_HEIGHT);

  const [view, setView] = useState({ filter, topRow: 0 });
  if (view.filter !== filter) setView({ filter, topRow: 0 });
  useEffect(() => {
    list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [filter]);

  const questionList = useMemo(() => ({ filter }), [filter]);
  const countQuery = useMatchCount(filter);
  const count = countQuery.data ?? 0;
  const query = useQuestionsAround(view.topRow * gridColumns, count, filter);
  const rowCount = query.isError ? 0 : Math.ceil(count / gridColumns);
  const rows = useMemo(() => Array.from({ length: rowCount }, (_, row) => row), [rowCount]);

  function questionsIn(row: number): (Question | undefined)[] {
    const { questions = [], start = 0 } = query.data ?? {};
    const first = row * gridColumns;
    const length = Math.min(gridColumns, count - first);
    return Array.from({ length }, (_, column) => questions[first + column - start]);
  }

  /** The list counts the pinned header as its first item, and an empty footer as its last. */
  function layoutOf(index: number): { index: number; offset: number; length: number } {
    if (index === 0) return { index, offset: headerHeight, length: pinnedHeight };
    const offset = headerHeight + pinnedHeight + (index - 1) * rowHeight;
    return { index, offset, length: index > rowCount ? 0 : rowHeight };
  }

  return (
    <QuestionListContext value={questionList}>
      <SectionList
        ref={list}
        sections={[{ data: rows }]}
        keyExtractor={(_, index) => String(index)}
        getItemLayout={(_, index) => layoutOf(index)}
        initialNumToRender={6}
        windowSize={7}
        stickySectionHeadersEnabled
        keyboardShouldPersistTaps="handled"
        onViewableItemsChanged={({ viewableItems }) => {
          // The pinned header is reported too, without an index.
          const [topRow] = viewableItems.flatMap(({ index }) => index ?? []);
          if (topRow !== undefined && topRow !== view.topRow) setView({ filter, topRow });
        }}
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
        ListHeaderComponent={
          <View onLayout={measureHeader} style={styles.header}>
            {header}
            <SampleRow onLayout={measureRow} />
          </View>
        }
        renderSectionHeader={() => (
          <View
            onLayout={measurePinned}
            style={[
              styles.pinned,
              {
                backgroundColor: colors.page,
                marginHorizontal: -gutter,
                paddingHorizontal: gutter,
              },
            ]}
          >
            {pinned}
          </View>
        )}
        renderItem={({ item: row }) => (
          <GridRow questions={questionsIn(row)} height={rowHeight} renderTile={renderTile} />
        )}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <Loaded<unknown> query={query.isError ? query : countQuery} skeleton={[180, 180]}>
            {() => count === 0 && whenEmpty}
          </Loaded>
        }
      />
    </QuestionListContext>
  );
}

function useHeight(initial: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initial);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures 0, and rows of that height would lose the scroll position.
    if (layout.height > 0) setHeight(Math.ceil(layout.height));
  }

  return [height, measure];
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.s12 },
  header: { gap: space.s12, paddingTop: space.s12, paddingBottom: space.s4 },
  pinned: { paddingVertical: HALF_GAP },
  footer: { flexGrow: 1 },
});
