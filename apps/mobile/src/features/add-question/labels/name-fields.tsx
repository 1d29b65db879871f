import { useState, type ReactNode } from 'react';
import { changeFields } from '@/application/draft/change-draft';
import { asChoices } from '@/application/labels/choices';
import { PickerField } from '@/shared/components/controls/picker-field';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import type { DraftLabels } from '@/shared/core/draft/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraft, useDraftStore } from '../draft/draft-context';
import { ChoiceSheet } from './choice-sheet';
import { useTopicChoices } from './use-choices';

interface TopicFieldProps {
  labels: DraftLabels;
  onChange: (topic: string) => void;
}

/** The keyboard would hide most of the topics, so it comes up only from its own key. */
export function TopicField({ labels, onChange }: TopicFieldProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const topics = useTopicChoices(labels.subject);
  const [isTyping, setIsTyping] = useState(false);

  function open(withKeyboard: boolean): void {
    setIsTyping(withKeyboard);
    sheet.open();
  }

  return (
    <>
      <PickerField
        label={t('common.topic')}
        value={labels.topic}
        placeholder={t('draft.optional')}
        onPress={() => open(false)}
        typing={{ label: t('draft.typeTopic'), onPress: () => open(true) }}
      />
      <ChoiceSheet
        overlay={sheet}
        kind="topic"
        value={labels.topic}
        choices={topics}
        autoFocus={isTyping}
        onChange={onChange}
      />
    </>
  );
}

export function SourceField({ recent }: { recent: string[] }): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const store = useDraftStore();
  const source = useDraft((draft) => draft.source);
  return (
    <>
      <PickerField
        label={t('common.source')}
        value={source}
        placeholder={t('draft.optional')}
        onPress={sheet.open}
      />
      <ChoiceSheet
        overlay={sheet}
        kind="source"
        value={source}
        choices={asChoices(recent)}
        onChange={(name) => changeFields(store, { source: name })}
      />
    </>
  );
}
