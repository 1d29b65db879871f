import { space } from '@ramak/tokens';
import { useState, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { searchQuestions, type QuestionFilter } from '@/infrastructure/database/question-search';
import { Loaded } from '@/shared/components/status/loaded';
import { chunked } from '@/shared/core/lists';
import type { Question } from '@/shared/core/question';
import { useColors } from '@/shared/theme/colors';
import { useLayout } from '@/shared/theme/use-layout';
import { useDatabaseQuery } from '../queries/use-database-query';

const FIRST_PAGE_SIZE = 48;

interface QuestionGridProps {
  /** Must keep its identity between renders. */
  filter: QuestionFilter;
  header: ReactElement;
  /** Stays at the top once the header has scrolled away. */
  pinned?: ReactNode;
  whenEmpty?: ReactNode;
  renderTile: (question: Question) => ReactNode;
}

/** The questions that pass a filter, newest first, read as far as the student has scrolled. */
export function QuestionGrid({
  filter,
  header,
  pinned,
  whenEmpty,
  renderTile,
}: QuestionGridProps): ReactNode {
  const colors = useColors();
  const { gutter, gridColumns } = useLayout();

  // Each page is as long as all before it, and they are read as one. So a change anywhere shows
  // at once, and scrolling to the end reads no more than twice the list.
  const [extent, setExtent] = useState({ filter, limit: FIRST_PAGE_SIZE });
  const limit = extent.filter === filter ? extent.limit : FIRST_PAGE_SIZE;
  const query = useDatabaseQuery('questions', searchQuestions, [filter, limit], {
    keepsPreviousData: true,
  });
  const questions = query.data ?? [];

  function readMore(): void {
    if (questions.length === limit) setExtent({ filter, limit: 2 * limit });
  }

  return (
    <SectionList
      sections={[{ data: query.isError ? [] : chunked(questions, gridColumns) }]}
      initialNumToRender={6}
      windowSize={7}
      stickySectionHeadersEnabled
      keyboardShouldPersistTaps="handled"
      onEndReached={readMore}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderSectionHeader={() => (
        <View
          style={[
            styles.pinned,
            { backgroundColor: colors.page, marginHorizontal: -gutter, paddingHorizontal: gutter },
          ]}
        >
          {pinned}
        </View>
      )}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((question) => (
            <View key={question.id} style={[styles.cell, { width: `${100 / gridColumns}%` }]}>
              {renderTile(question)}
            </View>
          ))}
        </View>
      )}
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        <Loaded query={query} skeleton={[180, 180]}>
          {(found) => found.length === 0 && whenEmpty}
        </Loaded>
      }
    />
  );
}

const HALF_GAP = space.s12 / 2;

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: space.s12 },
  header: { gap: space.s12, marginBottom: space.s4 },
  pinned: { paddingVertical: HALF_GAP },
  row: { flexDirection: 'row', marginHorizontal: -HALF_GAP },
  cell: { padding: HALF_GAP },
  footer: { flexGrow: 1 },
});
