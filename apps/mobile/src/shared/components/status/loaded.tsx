import { corners, durationsMs, space } from '@ramak/tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { FadeIn } from '../display/fade-in';
import { Banner } from './banner';

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  /** The heights of the blocks that stand in for the content while it loads. */
  skeleton: number[];
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, or else its loading or failed state. */
export function Loaded<Data>({ query, skeleton, children }: LoadedProps<Data>): ReactNode {
  if (query.isError || query.data === undefined)
    return <NotLoaded query={query} skeleton={skeleton} />;
  return children(query.data);
}

export function NotLoaded({ query, skeleton }: Omit<LoadedProps<unknown>, 'children'>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  if (query.isError) {
    return (
      <Banner
        message={t('failure.notLoaded')}
        action={{ label: t('common.tryAgain'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <FadeIn
      accessible
      aria-label={t('common.loading')}
      delayMs={durationsMs.skeletonDelay}
      style={styles.skeleton}
    >
      {skeleton.map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor: colors.well }]} />
      ))}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.s12 },
  block: { borderRadius: corners.card },
});
