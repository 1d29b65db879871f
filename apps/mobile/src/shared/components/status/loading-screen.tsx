import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Column, Screen } from '../layout/screen';
import { TopBar } from '../navigation/top-bar';
import { NotLoaded } from './loaded';

/** The loading or error state of a modal screen that needs its query's data to show anything. */
export function LoadingScreen({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <Screen topBar={<TopBar title="" exit="close" />}>
      <Column>
        <NotLoaded query={query} skeleton={[240, 56]} />
      </Column>
    </Screen>
  );
}
