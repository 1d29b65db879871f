import type { ReactNode } from 'react';
import { withNoReason } from '@/application/labels/read-labels';
import { LinkRow, ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { distinctNames } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { ArchiveOverview } from '../list/archive-overview';
import { NameSheet } from './name-sheet';
import { SelectionSummary } from './selection-summary';
import type { SelectionMenu } from './use-selection-menu';

interface SelectionSheetsProps {
  menu: SelectionMenu;
  count: number;
  overview: ArchiveOverview;
}

/** The Options menu, and the sheet behind each of its rows. */
export function SelectionSheets({ menu, count, overview }: SelectionSheetsProps): ReactNode {
  const { t } = useTranslation();
  const topicSheet = useOverlay();
  const reasonSheet = useOverlay();
  const sourceSheet = useOverlay();
  const subjectSheet = useOverlay();
  const { closeThen } = menu.overlay;
  const subjectIds = menu.subjects.map(({ id }) => id);
  const topics = overview.topics
    .filter(({ subjectId }) => subjectIds.includes(subjectId))
    .flatMap(({ name }) => name ?? []);

  return (
    <>
      <Sheet overlay={menu.overlay} title={t('common.questions', { count })}>
        <RowGroup>
          <LinkRow
            icon="tag"
            label={t('archive.topicTitle')}
            onPress={() => closeThen(topicSheet.open)}
          />
          <LinkRow
            icon="warning"
            label={t('archive.reasonTitle')}
            onPress={() => closeThen(reasonSheet.open)}
          />
          <LinkRow
            icon="document"
            label={t('archive.sourceTitle')}
            onPress={() => closeThen(sourceSheet.open)}
          />
          <LinkRow
            icon="subject"
            label={t('archive.subjectTitle')}
            onPress={() => closeThen(subjectSheet.open)}
          />
          <ListRow
            icon="delete"
            isDestructive
            label={t('common.delete')}
            onPress={() => closeThen(menu.remove)}
          />
        </RowGroup>
      </Sheet>

      <NameSheet
        kind="topic"
        overlay={topicSheet}
        choices={distinctNames(topics).map((name) => ({ name }))}
        onChoose={(topic) => menu.relabel('topic', { topic })}
        removal={{
          label: t('archive.topicRemove'),
          onPress: () => menu.relabel('topic', { topic: null }),
        }}
      />
      <Sheet overlay={reasonSheet} title={t('archive.reasonTitle')}>
        <RowGroup>
          {withNoReason(overview.reasons, t).map(({ id, name }) => (
            <ListRow
              key={id}
              label={name}
              onPress={() =>
                reasonSheet.closeThen(() => menu.relabel('reason', { errorReasonId: id }))
              }
            />
          ))}
        </RowGroup>
      </Sheet>
      <NameSheet
        kind="source"
        overlay={sourceSheet}
        choices={overview.sources.map((name) => ({ name }))}
        onChoose={(source) => menu.relabel('source', { source })}
        removal={{
          label: t('archive.sourceRemove'),
          onPress: () => menu.relabel('source', { source: null }),
        }}
      />
      <NameSheet
        kind="subject"
        overlay={subjectSheet}
        header={<SelectionSummary subjects={menu.subjects} />}
        choices={overview.subjects.map(({ id, name }) => ({
          name,
          marker: <SubjectDot subjectId={id} />,
        }))}
        onChoose={menu.move}
      />
    </>
  );
}
