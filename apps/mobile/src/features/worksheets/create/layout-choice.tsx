import { sizes, space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import type { WorksheetPages } from '@/application/printing/layout/lay-out-worksheet';
import { updateProfile, useProfile } from '@/application/profile/profile';
import { Touchable } from '@/shared/components/controls/touchable';
import { cardSurface } from '@/shared/components/display/card';
import { Icon } from '@/shared/components/display/icon';
import { Note, Text, TextScaleLimit } from '@/shared/components/display/text';
import { Banner } from '@/shared/components/status/banner';
import { WORKSHEET_LAYOUTS, type WorksheetLayout } from '@/shared/core/worksheet';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { PagePreview } from './page-preview';
import type { Previews } from './use-previews';

interface LayoutChoiceProps {
  title: string;
  previews: Previews | undefined;
}

/** Each layout's first page with its page count. The choice is kept in the profile. */
export function LayoutChoice({ title, previews }: LayoutChoiceProps): ReactNode {
  const app = useApp();
  const { worksheetLayout: chosen } = useProfile();
  const choose = useAction('choose layout', (worksheetLayout: WorksheetLayout) =>
    updateProfile(app, { worksheetLayout }),
  );

  return (
    <>
      <View role="radiogroup" style={styles.cards}>
        {WORKSHEET_LAYOUTS.map((layout) => (
          <LayoutCard
            key={layout}
            layout={layout}
            title={title}
            pages={previews?.[layout]}
            isChosen={layout === chosen}
            onPress={() => choose.run(layout)}
          />
        ))}
      </View>
      <Banner message={choose.message} />
    </>
  );
}

interface LayoutCardProps {
  layout: WorksheetLayout;
  title: string;
  pages: WorksheetPages | undefined;
  isChosen: boolean;
  onPress: () => void;
}

function LayoutCard({ layout, title, pages, isChosen, onPress }: LayoutCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const name = t(`worksheets.${layout}`);
  const length = pages
    ? t('worksheets.pageCount', { count: pages.pageCount })
    : t('common.loading');

  return (
    <Touchable
      role="radio"
      label={`${name}, ${length}`}
      aria-checked={isChosen}
      onPress={onPress}
      style={[
        cardSurface(colors),
        styles.card,
        isChosen && { backgroundColor: colors.accentTint, borderColor: colors.accent },
      ]}
    >
      <View style={[styles.page, { borderColor: colors.rule }]}>
        <PagePreview title={title} page={pages?.questionPages[0]} />
      </View>
      <TextScaleLimit value={textScaleLimits.bar}>
        <Text kind="strong" color={isChosen ? 'accent' : 'text'}>
          {name}
        </Text>
        <View style={styles.length}>
          <Note style={styles.fill}>{length}</Note>
          {isChosen && <Icon name="tick" color="accent" size={sizes.smallIcon} />}
        </View>
      </TextScaleLimit>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: space.s12 },
  card: { flex: 1, padding: space.s8 },
  page: { borderWidth: 1, marginBottom: space.s8 },
  length: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
