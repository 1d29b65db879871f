import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { renameTopic } from '@/application/labels/rename-topic';
import { listTopics } from '@/infrastructure/database/queries/question-search';
import { Button } from '@/shared/components/controls/button';
import { TextField } from '@/shared/components/controls/text-field';
import { Banner } from '@/shared/components/status/banner';
import type { Label } from '@/shared/core/labels';
import { findNameProblem, nameKey, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';

export interface SubjectTopic {
  subject: Label;
  topic: string;
}

/** Renames a topic, or merges it into another of its subject. */
export function TopicForm({
  subject,
  topic,
  onSaved,
}: SubjectTopic & { onSaved: () => Promise<void> }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const [name, setName] = useState(topic);
  const [error, setError] = useState<string | null>(null);
  const limit = TEXT_LIMITS.topic;

  // Read once, or else the new name would count as taken while the sheet closes.
  const { data: topics } = useQuery({
    queryKey: ['topics to merge into', subject.name],
    queryFn: () => listTopics(app.database, subject.name),
  });
  const isOwnName = nameKey(name) === nameKey(topic);
  const target = isOwnName ? undefined : topics?.find((other) => nameKey(other) === nameKey(name));

  const save = useAction('rename topic', async () => {
    const problem = findNameProblem(name, limit);
    if (problem) {
      setError(t(`common.${problem}`, { limit }));
      return;
    }
    await renameTopic(app, subject.id, topic, target ?? name);
    await onSaved();
  });

  function changeName(text: string): void {
    setName(text);
    setError(null);
  }

  return (
    <>
      <TextField
        label={t('common.topic')}
        limit={limit}
        value={name}
        error={error}
        onChangeText={changeName}
        onSubmitEditing={save.run}
      />
      {target && <Banner kind="info" message={t('progress.willMerge', { name: target })} />}
      <Banner message={save.message} />
      <Button label={t(target ? 'progress.merge' : 'common.save')} onPress={save.run} />
    </>
  );
}
