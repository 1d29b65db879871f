import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { changeFields } from '@/application/draft/change-draft';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { listTopics } from '@/infrastructure/database/question-search';
import { Chip } from '@/shared/components/controls/chip';
import { TextField } from '@/shared/components/controls/text-field';
import { HorizontalList } from '@/shared/components/layout/horizontal-list';
import { searchKey, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraft, useDraftStore } from '../draft/draft-context';

const MAX_SUGGESTIONS = 8;

export function TopicField(): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const subject = useDraft((draft) => draft.subject);
  const topic = useDraft((draft) => draft.topic);
  const { data: usedTopics = [] } = useDatabaseQuery('topics', listTopics, [subject]);

  const typed = searchKey(topic);
  const suggestions = usedTopics
    .filter((used) => used !== topic && searchKey(used).includes(typed))
    .slice(0, MAX_SUGGESTIONS);

  return (
    <View style={{ gap: space.s8 }}>
      <TextField
        label={t('draft.topic')}
        limit={TEXT_LIMITS.topic}
        value={topic}
        onChangeText={(text) => changeFields(store, { topic: text })}
      />
      {suggestions.length > 0 && (
        <HorizontalList>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              icon="clock"
              label={suggestion}
              onPress={() => changeFields(store, { topic: suggestion })}
            />
          ))}
        </HorizontalList>
      )}
    </View>
  );
}
