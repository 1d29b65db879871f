import type { ReactNode } from 'react';
import { changeQuestion } from '@/application/draft/change-draft';
import { Button } from '@/shared/components/controls/button';
import { TextField } from '@/shared/components/controls/text-field';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import type { DraftQuestion } from '@/shared/core/draft/records';
import { isNoteTooLong, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraftStore } from '../draft/draft-context';

const FIELD = { minHeight: 120, maxHeight: 160 };

export function NoteSheet({
  overlay,
  question: { id, note },
}: {
  overlay: Overlay;
  question: DraftQuestion;
}): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const limit = TEXT_LIMITS.note;

  return (
    <Sheet
      overlay={overlay}
      title={t('common.note')}
      action={<Button label={t('common.done')} onPress={() => void overlay.close()} />}
    >
      <TextField
        autoFocus
        multiline
        returnKeyType="default"
        textAlignVertical="top"
        label={t('draft.note')}
        placeholder={t('draft.noteHint')}
        limit={limit}
        error={isNoteTooLong(note) ? t('common.tooLong', { limit }) : null}
        value={note}
        onChangeText={(text) => changeQuestion(store, id, { note: text })}
        style={FIELD}
      />
    </Sheet>
  );
}
