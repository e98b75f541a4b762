import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, type QueryState } from '../ui/QueryView';
import { Screen } from '../ui/Screen';

/** The purchase screen until its product has loaded. */
export function AwaitedOffer({ query }: { query: QueryState<unknown> }): ReactNode {
  return (
    <Screen title={useTranslation('deposit').t('buy.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
