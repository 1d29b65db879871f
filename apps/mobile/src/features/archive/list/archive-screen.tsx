import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { QuestionGrid } from '@/application/questions/question-grid';
import { useSelection } from '@/application/questions/selection';
import { useMatchCount } from '@/application/questions/use-questions-around';
import { useSolveFilter } from '@/application/questions/use-solve-set';
import { SubjectFilter } from '@/shared/components/controls/subject-filter';
import { Column, Screen } from '@/shared/components/layout/screen';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { NotLoaded } from '@/shared/components/status/loaded';
import { nameOf } from '@/shared/core/labels';
import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { useTranslation } from '@/shared/i18n/use-translation';
import { FilterActions } from '../filter/filter-actions';
import { togglesThatAreOn, useFilterGroups } from '../filter/filter-groups';
import { FilterSheet } from '../filter/filter-sheet';
import { useArchiveFilter } from '../filter/use-archive-filter';
import { SelectableTile } from '../selection/selectable-tile';
import { SelectionActions } from '../selection/selection-actions';
import { ArchiveHeader } from './archive-header';
import { readArchiveOverview, type ArchiveOverview } from './archive-overview';

export function ArchiveScreen(): ReactNode {
  const { language } = useTranslation();
  const query = useDatabaseQuery('archive overview', readArchiveOverview, [language], {
    keepsPreviousData: true,
  });
  if (query.data && !query.isError) return <Archive overview={query.data} />;

  return (
    <Screen>
      <Column>
        <NotLoaded query={query} skeleton={[60, 44, 180, 180]} />
      </Column>
    </Screen>
  );
}

function Archive({ overview }: { overview: ArchiveOverview }): ReactNode {
  const { t } = useTranslation();
  const { subjects, total } = overview;

  const [filter, setFilter] = useArchiveFilter(overview);
  const filterSheet = useOverlay();
  const groups = useFilterGroups(overview, filter, setFilter);
  const activeToggles = togglesThatAreOn(groups);
  const { data: matchCount } = useMatchCount(filter);
  const solve = useSolveFilter();

  const isSelecting = useSelection((selection) => selection.isSelecting) && total > 0;
  useBackStopsSelecting(isSelecting);
  useLeavingEndsEmptySelection();

  function renderActions(): ReactNode {
    if (isSelecting) return <SelectionActions filter={filter} overview={overview} />;
    const isFiltered =
      activeToggles.length > 0 || filter.subjectId !== null || filter.search.trim() !== '';
    if (!isFiltered || !matchCount) return null;
    return (
      <FilterActions filter={filter} matchCount={matchCount} onSolve={() => solve.run(filter)} />
    );
  }

  return (
    <Screen actions={renderActions()}>
      <QuestionGrid
        filter={filter}
        header={
          <>
            <ArchiveHeader
              isEmpty={total === 0}
              matchCount={matchCount}
              filter={filter}
              activeToggles={activeToggles}
              onChange={setFilter}
              onOpenFilter={filterSheet.open}
            />
            <Banner message={solve.message} />
          </>
        }
        pinned={
          total > 0 && (
            <SubjectFilter
              subjects={subjects}
              subjectId={filter.subjectId}
              onChange={(subjectId) => setFilter({ ...filter, subjectId })}
            />
          )
        }
        renderTile={(question) => (
          <SelectableTile question={question} subject={nameOf(subjects, question.subjectId)} />
        )}
        whenEmpty={
          total > 0 ? (
            <EmptyMessage
              icon="search"
              title={t('archive.noMatchTitle')}
              message={t('archive.noMatch')}
              action={{ label: t('archive.showAll'), onPress: () => setFilter(EVERY_QUESTION) }}
            />
          ) : (
            <EmptyMessage
              icon="archive"
              title={t('archive.emptyTitle')}
              message={t('archive.empty')}
              action={{ label: t('common.addQuestion'), onPress: () => router.navigate('/draft') }}
            />
          )
        }
      />
      <FilterSheet
        overlay={filterSheet}
        groups={groups}
        matchCount={matchCount ?? 0}
        onSolve={() => solve.run(filter)}
      />
    </Screen>
  );
}

function useLeavingEndsEmptySelection(): void {
  const stopIfEmpty = useSelection((selection) => selection.stopIfEmpty);
  useFocusEffect(useCallback(() => stopIfEmpty, [stopIfEmpty]));
}

function useBackStopsSelecting(isSelecting: boolean): void {
  const stop = useSelection((selection) => selection.stop);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stop();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, stop]),
  );
}
