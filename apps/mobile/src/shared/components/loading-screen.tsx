import type { ReactNode } from 'react';
import { NotLoaded, type Query } from './loaded';
import { Column, Screen } from './screen';
import { TopBar } from './top-bar';

/** Stands in for a modal screen that can show nothing until its query has answered. */
export function LoadingScreen({ query }: { query: Query<unknown> }): ReactNode {
  return (
    <Screen topBar={<TopBar title="" exit="close" />}>
      <Column>
        <NotLoaded query={query} skeleton={[240, 56]} />
      </Column>
    </Screen>
  );
}
