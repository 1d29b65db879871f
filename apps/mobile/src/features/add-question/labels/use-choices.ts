/** The form reads its choices once: every keystroke is a write, and none of those can change them. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApp } from '@/application/app';
import {
  asChoices,
  subjectChoices,
  topicChoices,
  type Choice,
  type SubjectChoices,
} from '@/application/labels/choices';
import { readLabels } from '@/application/labels/read-labels';
import { listSources, listTopics } from '@/infrastructure/database/queries/question-search';
import type { Label } from '@/shared/core/labels';
import { useTranslation } from '@/shared/i18n/use-translation';

const MAX_RECENT_SOURCES = 8;

export interface LabelChoices {
  subjects: SubjectChoices;
  reasons: Label[];
  sources: string[];
}

export function useLabelChoices(): UseQueryResult<LabelChoices> {
  const { database } = useApp();
  const { language } = useTranslation();
  return useQuery({
    queryKey: ['label choices', language],
    async queryFn() {
      const { subjects, reasons } = await readLabels(database, language);
      const sources = (await listSources(database)).slice(0, MAX_RECENT_SOURCES);
      return { subjects: subjectChoices(subjects, language), reasons, sources };
    },
  });
}

export function useTopicChoices(subject: string): Choice[] {
  const { database } = useApp();
  const { language } = useTranslation();
  const { data = [] } = useQuery({
    queryKey: ['topic choices', subject, language],
    queryFn: async () =>
      asChoices(topicChoices(subject, await listTopics(database, subject), language)),
  });
  return data;
}
