import type { ReactNode } from 'react';
import { asChoices, subjectChoices, topicChoices } from '@/application/labels/choices';
import { withNoReason } from '@/application/labels/read-labels';
import { LinkRow, ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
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
  const { t, language } = useTranslation();
  const topicSheet = useOverlay();
  const reasonSheet = useOverlay();
  const sourceSheet = useOverlay();
  const subjectSheet = useOverlay();
  const { closeThen } = menu.overlay;
  const { shown, more } = subjectChoices(overview.subjects, language);
  const topics = menu.subjects.flatMap(({ id, name }) => {
    const used = overview.topics.filter(({ subjectId }) => subjectId === id);
    return topicChoices(
      name,
      used.flatMap((topic) => topic.name ?? []),
      language,
    );
  });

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
        choices={asChoices(topics)}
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
        choices={asChoices(overview.sources)}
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
        choices={[...shown, ...more]}
        onChoose={menu.move}
      />
    </>
  );
}
