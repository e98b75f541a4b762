import {
  getListPortfolioVersionsQueryKey,
  listPortfolioVersions,
} from '@hecang/api-client/portfolio';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePages } from '../core/api/use-pages';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { VersionEntry } from './version-entry';

export function VersionsScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'versions' });
  const pages = usePages(getListPortfolioVersionsQueryKey(id), (cursor, signal) =>
    listPortfolioVersions(id, { cursor }, undefined, signal),
  );
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        pages={pages}
        keyOf={(entry) => String(entry.version)}
        renderRow={(entry) => (
          <View className="py-4">
            <VersionEntry entry={entry} />
          </View>
        )}
        empty={{ icon: ChartPie, title: t('empty') }}
      />
    </Screen>
  );
}
