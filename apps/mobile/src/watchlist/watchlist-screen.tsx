import type { Fund } from '@hecang/domain/fund/fund.schema';
import Star from 'lucide-react-native/icons/star';
import { Suspense, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lazyPart } from '../core/api/lazy-part';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useSetParams } from '../core/navigation/use-set-params';
import { FundDetailScreen } from '../fund/fund-detail-screen';
import { FundPickerSheet } from '../fund/fund-picker-sheet';
import { useWide } from '../theme/use-wide';
import { EmptyState } from '../ui/EmptyState';
import { PastReturnsNote } from '../ui/Footnote';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { SearchLink } from '../ui/SearchBar';
import { Skeleton } from '../ui/Skeleton';
import { SplitView } from '../ui/SplitView';
import { TextButton } from '../ui/TextButton';
import { QuoteList } from './quote-list';
import { SignInToSync, SyncFailure, useQueuedNote } from './sync-notes';
import { useWatchedFunds } from './use-watched-funds';
import { useWatchlist } from './use-watchlist';

const ListEditor = lazyPart(() => import('./list-editor'));
const skeleton = <Skeleton rows={6} />;
const footer = (
  <>
    <PastReturnsNote />
    <SignInToSync />
  </>
);

function EmptyList({ onSearch }: { onSearch: () => void }): ReactNode {
  const { t } = useTranslation('watchlist', { keyPrefix: 'empty' });
  const action = { label: t('action'), onPress: onSearch };
  return (
    <>
      <EmptyState icon={Star} title={t('title')} hint={t('hint')} action={action} />
      <SignInToSync />
    </>
  );
}

/** `code` is the fund beside the list, on a computer. */
export function WatchlistScreen(params: { code?: string }): ReactNode {
  const { t } = useTranslation(['watchlist', 'core']);
  const navigation = useAppNavigation();
  const setParams = useSetParams<typeof params>();
  const wide = useWide();
  const { codes, add } = useWatchlist();
  const query = useWatchedFunds(codes);
  const [searching, setSearching] = useState(false);
  const [editing, setEditing] = useState(false);
  const first = query.data?.[0];
  if (editing && !first) setEditing(false);
  const beside = wide ? (query.data?.find(({ code }) => code === params.code) ?? first) : undefined;

  // Editing has to work after the network has gone.
  useEffect(() => ListEditor.preload(), []);

  const search = (): void => setSearching(true);
  const open = (code: string): void =>
    wide ? setParams({ code }) : navigation.navigate('FundDetail', { code });

  function listOf(funds: Fund[]): ReactNode {
    if (funds.length === 0) return <EmptyList onSearch={search} />;
    return editing ? (
      <Suspense fallback={skeleton}>
        <ListEditor funds={funds} />
      </Suspense>
    ) : (
      <QuoteList funds={funds} selectedCode={beside?.code} onOpen={open} footer={footer} />
    );
  }

  const header = (
    <TabHeader title={t('title')}>
      <SearchLink label={t('add')} placeholder={t('addHint')} onPress={search} />
      {first && (
        <TextButton
          label={t(editing ? 'core:done' : 'edit')}
          onPress={() => setEditing(!editing)}
        />
      )}
    </TabHeader>
  );

  return (
    <SplitView detail={beside && <FundDetailScreen key={beside.code} code={beside.code} />}>
      <Screen title={t('title')} header={header} scroll={false} offlineNote={useQueuedNote()}>
        <SyncFailure />
        <QueryView query={query} skeleton={skeleton}>
          {listOf}
        </QueryView>
        {searching && (
          <FundPickerSheet
            title={t('add')}
            anyFund
            except={codes.data}
            onPick={add}
            onClose={() => setSearching(false)}
          />
        )}
      </Screen>
    </SplitView>
  );
}
