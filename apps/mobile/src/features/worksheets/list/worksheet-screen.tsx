import { corners, palettes, paperColors, space } from '@ramak/tokens';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useApp, type App } from '@/application/app';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { findWorksheet } from '@/infrastructure/database/tables/worksheets';
import { A4_POINTS, type PagePosition } from '@/infrastructure/ports/pdf';
import { Button } from '@/shared/components/controls/button';
import { RoundButton } from '@/shared/components/controls/round-button';
import { cardSurface } from '@/shared/components/display/card';
import { Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { Banner } from '@/shared/components/status/banner';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { Loaded } from '@/shared/components/status/loaded';
import { parseId } from '@/shared/core/route-params';
import type { Worksheet } from '@/shared/core/worksheet';
import { useTranslation } from '@/shared/i18n/use-translation';
import { raisedSurface, useColors } from '@/shared/theme/colors';
import { MarkingLink } from './marking-link';
import { useWorksheetActions, WorksheetMenu } from './worksheet-menu';

interface OpenedWorksheet extends Worksheet {
  hasFile: boolean;
}

async function openWorksheet(
  { database, files }: App,
  id: number | null,
): Promise<OpenedWorksheet | null> {
  const worksheet = await findWorksheet(database, id);
  return worksheet && { ...worksheet, hasFile: (await files.sizeOf(worksheet.filePath)) !== null };
}

export function WorksheetScreen(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const id = parseId(useLocalSearchParams().id);
  const query = useQuery({ queryKey: ['worksheet', id], queryFn: () => openWorksheet(app, id) });
  const actions = useWorksheetActions(useLeave());
  const [isDamaged, setIsDamaged] = useState(false);

  const worksheet = query.data ?? undefined;
  const isReadable = worksheet?.hasFile && !isDamaged;

  return (
    <Screen
      topBar={
        <TopBar
          title={worksheet?.title ?? ''}
          action={
            worksheet && (
              <RoundButton icon="more" label={t('common.more')} onPress={actions.menu.open} />
            )
          }
        />
      }
      actions={
        <>
          <Banner message={actions.message} />
          <MarkingCard id={id} />
          {isReadable && (
            <Button
              icon="share"
              label={t('common.share')}
              onPress={() => actions.share(worksheet)}
            />
          )}
        </>
      }
    >
      {isReadable ? (
        <Pages uri={app.files.uriOf(worksheet.filePath)} onFailure={() => setIsDamaged(true)} />
      ) : (
        <Column>
          <Loaded query={query} skeleton={[440]}>
            {() => (
              <EmptyMessage
                icon="document"
                title={t('worksheets.brokenTitle')}
                message={t('worksheets.broken')}
                action={
                  worksheet && {
                    kind: 'destructive',
                    label: t('common.delete'),
                    onPress: () => actions.remove(worksheet),
                  }
                }
              />
            )}
          </Loaded>
        </Column>
      )}
      {worksheet && <WorksheetMenu worksheet={worksheet} actions={actions} />}
    </Screen>
  );
}

/** It reads the worksheet for itself, since the marks change while the viewer stays open. */
function MarkingCard({ id }: { id: number | null }): ReactNode {
  const colors = useColors();
  const { data: worksheet } = useDatabaseQuery('worksheet marks', findWorksheet, [id]);
  if (!worksheet || worksheet.markableCount === 0) return null;
  return <MarkingLink worksheet={worksheet} style={cardSurface(colors)} />;
}

function Pages({ uri, onFailure }: { uri: string; onFailure: () => void }): ReactNode {
  const { PdfViewer } = useApp();
  const colors = useColors();
  const [isLoaded, setIsLoaded] = useState(false);
  const [position, setPosition] = useState<PagePosition | null>(null);

  return (
    <View style={[styles.pages, { backgroundColor: colors.well }]}>
      <PdfViewer
        uri={uri}
        onLoad={() => setIsLoaded(true)}
        onPageChange={setPosition}
        onFailure={onFailure}
      />
      {!isLoaded && <ActivityIndicator color={palettes.light.accent} style={styles.blankPage} />}
      {position && (
        <View style={[raisedSurface(colors), styles.position]}>
          <Text kind="count">{`${position.page} / ${position.pageCount}`}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden' },
  blankPage: {
    position: 'absolute',
    width: '100%',
    aspectRatio: A4_POINTS.width / A4_POINTS.height,
    backgroundColor: paperColors.photoGround,
  },
  position: {
    position: 'absolute',
    bottom: space.s12,
    alignSelf: 'center',
    paddingHorizontal: space.s12,
    paddingVertical: space.s4,
    borderRadius: corners.round,
  },
});
