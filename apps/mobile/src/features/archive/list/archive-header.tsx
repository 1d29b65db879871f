import { space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelection } from '@/application/questions/selection';
import { Button } from '@/shared/components/controls/button';
import { Chip } from '@/shared/components/controls/chip';
import { RoundButton } from '@/shared/components/controls/round-button';
import { InputBox } from '@/shared/components/controls/text-field';
import type { Toggle } from '@/shared/components/controls/toggle-chips';
import { HorizontalList } from '@/shared/components/layout/horizontal-list';
import { ScreenTitle } from '@/shared/components/layout/screen-title';
import { EVERY_QUESTION, type QuestionFilter } from '@/shared/core/question-filter';
import { TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';

interface ArchiveHeaderProps {
  isEmpty: boolean;
  matchCount: number | undefined;
  filter: QuestionFilter;
  /** What is on in the filter sheet. */
  activeToggles: Toggle[];
  onChange: (filter: QuestionFilter) => void;
  onOpenFilter: () => void;
}

export function ArchiveHeader({
  isEmpty,
  matchCount,
  filter,
  activeToggles,
  onChange,
  onOpenFilter,
}: ArchiveHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isSelecting, picked, start, stop } = useSelection((selection) => selection);
  const [showsSearch, setShowsSearch] = useState(false);

  function clearToggles(): void {
    onChange({ ...EVERY_QUESTION, subjectId: filter.subjectId, search: filter.search });
  }

  function toggleSearch(): void {
    setShowsSearch(!showsSearch);
    onChange({ ...filter, search: '' });
  }

  const count = matchCount === undefined ? ' ' : t('common.questions', { count: matchCount });
  if (isEmpty) return <ScreenTitle overline={count} title={t('common.archive')} />;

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
              isActive={activeToggles.length > 0}
              onPress={onOpenFilter}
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
      {activeToggles.length > 0 && (
        <HorizontalList>
          <Chip icon="close" label={t('archive.clear')} onPress={clearToggles} />
          {activeToggles.map(({ label, onPress }, index) => (
            <Chip key={index} label={label} isOn onPress={onPress} />
          ))}
        </HorizontalList>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.s4, marginRight: -space.s12 },
});
