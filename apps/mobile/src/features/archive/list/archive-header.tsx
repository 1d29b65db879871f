import { space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withNoReason } from '@/application/labels/read-labels';
import { useSelection } from '@/application/questions/selection';
import { useMatchCount } from '@/application/questions/use-questions-around';
import { Button } from '@/shared/components/controls/button';
import { Chip } from '@/shared/components/controls/chip';
import { RoundButton } from '@/shared/components/controls/round-button';
import { InputBox } from '@/shared/components/controls/text-field';
import { HorizontalList } from '@/shared/components/layout/horizontal-list';
import { ScreenTitle } from '@/shared/components/layout/screen-title';
import type { Label } from '@/shared/core/labels';
import { toggled } from '@/shared/core/lists';
import { STAGES } from '@/shared/core/question';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';

interface FilterProps {
  reasons: Label[];
  filter: QuestionFilter;
  onChange: (filter: QuestionFilter) => void;
}

export function ArchiveHeader({
  total,
  reasons,
  filter,
  onChange,
}: FilterProps & { total: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const { isSelecting, picked, start, stop } = useSelection((selection) => selection);
  const { data: matchCount } = useMatchCount(filter);
  const [showsSearch, setShowsSearch] = useState(false);
  const [showsFilters, setShowsFilters] = useState(false);
  const isFiltering =
    filter.stages.length > 0 || filter.reasonIds.length > 0 || filter.isOftenMissed;

  function toggleSearch(): void {
    setShowsSearch(!showsSearch);
    onChange({ ...filter, search: '' });
  }

  const count = matchCount === undefined ? ' ' : t('common.questions', { count: matchCount });
  if (!total) return <ScreenTitle overline={count} title={t('common.archive')} />;

  return (
    <>
      <ScreenTitle
        overline={isSelecting ? t('archive.selecting') : count}
        title={isSelecting ? String(picked.size) : t('common.archive')}
        action={
          <View style={styles.actions}>
            <RoundButton
              icon="search"
              label={t('archive.search')}
              isActive={showsSearch}
              onPress={toggleSearch}
            />
            <RoundButton
              icon="filter"
              label={t('archive.filter')}
              isActive={showsFilters || isFiltering}
              onPress={() => setShowsFilters(!showsFilters)}
            />
            <Button
              kind="plain"
              label={t(isSelecting ? 'common.cancel' : 'archive.select')}
              onPress={isSelecting ? stop : start}
            />
          </View>
        }
      />
      {showsSearch && (
        <InputBox
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={TEXT_LIMITS.answer}
          aria-label={t('archive.searchHint')}
          placeholder={t('archive.searchHint')}
          value={filter.search}
          onChangeText={(search) => onChange({ ...filter, search })}
        />
      )}
      {showsFilters && <FilterChips reasons={reasons} filter={filter} onChange={onChange} />}
    </>
  );
}

function FilterChips({ reasons, filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const { stages, reasonIds, isOftenMissed } = filter;

  return (
    <>
      <HorizontalList>
        {STAGES.map((stage) => (
          <Chip
            key={stage}
            label={t(`common.${stage}`)}
            isOn={stages.includes(stage)}
            onPress={() => onChange({ ...filter, stages: toggled(stages, stage) })}
          />
        ))}
      </HorizontalList>
      <HorizontalList>
        <Chip
          label={t('archive.oftenMissed')}
          isOn={isOftenMissed}
          onPress={() => onChange({ ...filter, isOftenMissed: !isOftenMissed })}
        />
        {withNoReason(reasons, t).map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isOn={reasonIds.includes(id)}
            onPress={() => onChange({ ...filter, reasonIds: toggled(reasonIds, id) })}
          />
        ))}
      </HorizontalList>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.s4, marginRight: -space.s12 },
});
