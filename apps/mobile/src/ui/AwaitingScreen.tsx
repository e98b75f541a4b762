import type { ReactNode } from 'react';
import { QueryView, type QueryState } from './QueryView';
import { Screen } from './Screen';

interface AwaitingScreenProps {
  title: string;
  query: QueryState<unknown>;
}

/** Stands in for a screen whose form and footer cannot be built until its data is here. */
export function AwaitingScreen({ title, query }: AwaitingScreenProps): ReactNode {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
