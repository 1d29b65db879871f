import { space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { Note, Text } from '@/shared/components/display/text';
import { Screen, useColumnStyle } from '@/shared/components/layout/screen';
import { Section } from '@/shared/components/layout/section';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { useTranslation } from '@/shared/i18n/use-translation';
import licences from './licences.json';

/** `npm run licences` writes these. Many share their terms, so `terms` is an index. */
type Credit = (typeof licences.libraries)[number];

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const column = useColumnStyle();
  const sheet = useOverlay();
  const [shown, setShown] = useState<Credit | null>(null);

  function show(credit: Credit): void {
    setShown(credit);
    sheet.open();
  }

  return (
    <Screen topBar={<TopBar title={t('about.licences')} />}>
      <SectionList
        sections={[
          { title: t('about.fonts'), data: licences.fonts },
          { title: t('about.libraries'), data: licences.libraries },
        ]}
        keyExtractor={({ name }) => name}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[column, styles.list]}
        renderSectionHeader={({ section }) => <Section title={section.title} />}
        renderItem={({ item }) => (
          <RowGroup>
            <LinkRow label={item.name} detail={item.licence} onPress={() => show(item)} />
          </RowGroup>
        )}
      />
      <Sheet overlay={sheet} title={shown?.name ?? ''}>
        {shown && <LicenceText credit={shown} />}
      </Sheet>
    </Screen>
  );
}

function LicenceText({ credit }: { credit: Credit }): ReactNode {
  return (
    <>
      {credit.notice !== '' && <Text kind="small">{credit.notice}</Text>}
      {licences.terms[credit.terms]?.map((paragraph, index) => (
        <Note key={index}>{paragraph}</Note>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: space.s8 } });
