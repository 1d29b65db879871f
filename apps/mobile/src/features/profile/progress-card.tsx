import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { countByStage } from '@/infrastructure/database/tables/questions';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { Badge } from '@/shared/components/display/badge';
import { Ring } from '@/shared/components/display/ring';
import { Text } from '@/shared/components/display/text';
import { SideBySide } from '@/shared/components/layout/side-by-side';
import { Loaded } from '@/shared/components/status/loaded';
import { progressOf, STAGES } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';

export function ProgressCard(): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery('stage counts', countByStage, []);

  return (
    <Loaded query={query} skeleton={[215]}>
      {(counts) => (
        <RowGroup>
          <View style={styles.counts}>
            <SideBySide aside={<Ring {...progressOf(counts)} />}>
              {STAGES.map((stage) => (
                <View
                  key={stage}
                  accessible
                  aria-label={`${t(`common.${stage}`)}: ${counts[stage]}`}
                  style={styles.stage}
                >
                  <View>
                    <Badge kind={stage} />
                  </View>
                  <Text kind="heading">{counts[stage]}</Text>
                </View>
              ))}
            </SideBySide>
          </View>
          <LinkRow
            icon="trend"
            label={t('progress.link')}
            onPress={() => router.navigate('/progress')}
          />
        </RowGroup>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  counts: { padding: space.s16 },
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: 320,
    paddingVertical: 2,
    paddingRight: space.s8,
  },
});
