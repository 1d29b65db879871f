import type { ReactNode } from 'react';
import { changeFields, changeQuestion } from '@/application/draft/change-draft';
import { withNoReason } from '@/application/labels/read-labels';
import { Button } from '@/shared/components/controls/button';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { ChoiceRow, RowGroup } from '@/shared/components/controls/list-row';
import { Field } from '@/shared/components/controls/text-field';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import type { DraftQuestion } from '@/shared/core/draft';
import { nameOf, type Label } from '@/shared/core/labels';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraft, useDraftStore } from '../draft/draft-context';
import { CARD_LINK } from './card-link';

/** The reason that the draft's questions share. */
export function ReasonField({ reasons }: { reasons: Label[] }): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const reasonId = useDraft((draft) => draft.reasonId);

  return (
    <Field label={t('draft.reason')}>
      <ChipWrap>
        {reasons.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isOn={id === reasonId}
            onPress={() => changeFields(store, { reasonId: id === reasonId ? null : id })}
          />
        ))}
      </ChipWrap>
    </Field>
  );
}

/** Gives one question a reason other than the shared one. */
export function OwnReasonField({
  question,
  reasons,
}: {
  question: DraftQuestion;
  reasons: Label[];
}): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const sheet = useOverlay();
  const { reasonId } = question;
  const choices: { id: DraftQuestion['reasonId']; name: string }[] = [
    { id: 'shared', name: t('draft.sharedReason') },
    ...withNoReason(reasons, t),
  ];

  function choose(id: DraftQuestion['reasonId']): void {
    changeQuestion(store, question.id, { reasonId: id });
    void sheet.close();
  }

  return (
    <>
      <Button
        kind="plain"
        icon="tag"
        label={
          reasonId === 'shared'
            ? t('draft.ownReason')
            : (nameOf(reasons, reasonId) ?? t('common.noReason'))
        }
        onPress={sheet.open}
        style={CARD_LINK}
      />
      <Sheet overlay={sheet} title={t('draft.ownReason')}>
        <RowGroup>
          {choices.map(({ id, name }) => (
            <ChoiceRow
              key={id}
              label={name}
              isChosen={id === reasonId}
              onPress={() => choose(id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
