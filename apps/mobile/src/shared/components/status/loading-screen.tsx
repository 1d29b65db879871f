import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Column, Screen } from '../layout/screen';
import { TopBar } from '../navigation/top-bar';
import { NotLoaded } from './loaded';

/** Stands in for a modal screen that can show nothing until its query has answered. */
export function LoadingScreen({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <Screen topBar={<TopBar title="" exit="close" />}>
      <Column>
        <NotLoaded query={query} skeleton={[240, 56]} />
      </Column>
    </Screen>
  );
}
