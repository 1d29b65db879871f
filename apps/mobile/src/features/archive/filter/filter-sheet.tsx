import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToggleChips } from '@/shared/components/controls/toggle-chips';
import { Text } from '@/shared/components/display/text';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ButtonPair } from '../button-pair';
import type { FilterGroup } from './filter-groups';

interface FilterSheetProps {
  overlay: Overlay;
  groups: FilterGroup[];
  matchCount: number;
  onSolve: () => void;
}

/** Each chip applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({ overlay, groups, matchCount, onSolve }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      overlay={overlay}
      title={t('archive.filter')}
      action={
        <ButtonPair
          other={{ label: t('archive.show'), onPress: () => void overlay.close() }}
          main={{
            label:
              matchCount === 0
                ? t('archive.noMatchShort')
                : t('common.solveCount', { count: matchCount }),
            disabled: matchCount === 0,
            onPress: () => overlay.closeThen(onSolve),
          }}
        />
      }
    >
      <View style={styles.groups}>
        {groups.map(({ title, toggles }) => (
          <View key={title} style={styles.group}>
            <Text kind="overline" color="textHint" role="heading">
              {title}
            </Text>
            <ToggleChips toggles={toggles} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.s20 },
  group: { gap: space.s8 },
});
