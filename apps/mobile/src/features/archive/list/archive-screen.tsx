import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { QuestionGrid } from '@/application/questions/question-grid';
import { useSelection } from '@/application/questions/selection';
import { SubjectFilter } from '@/shared/components/controls/subject-filter';
import { Screen } from '@/shared/components/layout/screen';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { NotLoaded } from '@/shared/components/status/loaded';
import { nameOf } from '@/shared/core/labels';
import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ArchiveHeader } from './archive-header';
import { readArchiveOverview } from './archive-overview';
import { SelectableTile } from './selectable-tile';
import { SelectionActions } from './selection-actions';
import { useArchiveFilter } from './use-archive-filter';

export function ArchiveScreen(): ReactNode {
  const { t, language } = useTranslation();
  const overview = useDatabaseQuery('archive overview', readArchiveOverview, [language], {
    keepsPreviousData: true,
  });
  const { subjects = [], reasons = [], total, newestId = 0 } = overview.data ?? {};
  const [filter, setFilter] = useArchiveFilter({ subjects, reasons }, newestId);
  const isSelecting = useSelection((selection) => selection.isSelecting) && Boolean(total);
  useBackStopsSelecting(isSelecting);
  useLeavingEndsEmptySelection();

  return (
    <Screen actions={isSelecting && <SelectionActions filter={filter} subjects={subjects} />}>
      <QuestionGrid
        filter={filter}
        header={
          <>
            <ArchiveHeader total={total} reasons={reasons} filter={filter} onChange={setFilter} />
            {overview.isError && <NotLoaded query={overview} skeleton={[]} />}
          </>
        }
        pinned={
          Boolean(total) && (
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
          total ? (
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
