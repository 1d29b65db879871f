import { useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { readCountedSubjects, type CountedLabel } from '@/application/labels/read-labels';
import { deleteEmptySubject, mergeSubject, saveSubject } from '@/application/labels/save-labels';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { Button } from '@/shared/components/controls/button';
import { ChoiceRow, LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay, type Overlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { Loaded } from '@/shared/components/status/loaded';
import type { Label } from '@/shared/core/labels';
import { useTranslation } from '@/shared/i18n/use-translation';
import { LabelSheet, useLabelEditing } from './label-sheet';

export function SubjectsScreen(): ReactNode {
  const app = useApp();
  const { t, language } = useTranslation();
  const query = useDatabaseQuery('subjects', readCountedSubjects, [language]);
  const editing = useLabelEditing();
  const moveSheet = useOverlay();
  const subjects = query.data ?? [];

  const remove = useAction('delete subject', async ({ id, count }: CountedLabel) => {
    if (count > 0) moveSheet.open();
    else await deleteEmptySubject(app, id);
  });

  return (
    <Screen
      topBar={<TopBar title={t('labels.subjectList')} />}
      actions={
        <Button icon="add" label={t('labels.subjectAdd')} onPress={() => editing.start(null)} />
      }
    >
      <Column>
        <Banner message={remove.message} />
        <Loaded query={query} skeleton={[168]}>
          {() =>
            subjects.length === 0 ? (
              <EmptyMessage
                icon="subject"
                title={t('labels.noSubjectsTitle')}
                message={t('labels.noSubjects')}
              />
            ) : (
              <RowGroup>
                {subjects.map((subject) => (
                  <LinkRow
                    key={subject.id}
                    label={subject.name}
                    marker={<SubjectDot subjectId={subject.id} />}
                    value={t('common.questions', { count: subject.count })}
                    onPress={() => editing.start(subject)}
                  />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
      </Column>
      <LabelSheet
        kind="subject"
        editing={editing}
        existing={subjects}
        onSave={(name) => saveSubject(app, editing.label?.id ?? null, name)}
        onDelete={remove.run}
      />
      {editing.label && (
        <MoveQuestionsSheet
          key={editing.label.id}
          overlay={moveSheet}
          subject={editing.label}
          subjects={subjects}
        />
      )}
    </Screen>
  );
}

interface MoveQuestionsSheetProps {
  overlay: Overlay;
  subject: Label;
  subjects: Label[];
}

function MoveQuestionsSheet({ overlay, subject, subjects }: MoveQuestionsSheetProps): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const [targetSubjectId, setTargetSubjectId] = useState<number | null>(null);
  const others = subjects.filter(({ id }) => id !== subject.id);
  const canMove = others.length > 0;

  const move = useAction('merge subjects', async () => {
    if (targetSubjectId === null) return;
    await mergeSubject(app, subject.id, targetSubjectId);
    await overlay.close();
  });

  return (
    <Sheet
      overlay={overlay}
      title={t('labels.moveFirstTitle')}
      action={
        canMove && (
          <Button
            label={t('labels.moveAndDelete')}
            disabled={targetSubjectId === null}
            onPress={move.run}
          />
        )
      }
    >
      <Text color="textMuted">
        {t(canMove ? 'labels.moveFirst' : 'labels.nowhereToMove', { name: subject.name })}
      </Text>
      <Banner message={move.message} />
      {canMove && (
        <RowGroup>
          {others.map(({ id, name }) => (
            <ChoiceRow
              key={id}
              label={name}
              marker={<SubjectDot subjectId={id} />}
              isChosen={id === targetSubjectId}
              onPress={() => setTargetSubjectId(id)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
