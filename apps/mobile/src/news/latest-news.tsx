import type { NewsQuery } from '@hecang/domain/news/news.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divided } from '../ui/Card';
import { QueryPart } from '../ui/QueryPart';
import { Text } from '../ui/Text';
import { NewsRow } from './news-row';
import { useNewsPages } from './use-news';

const SHOWN = 3;

/** The top of a list, inside a card. The whole list then opens from the same cache. */
export function LatestNews({ filter }: { filter: NewsQuery }): ReactNode {
  const { t } = useTranslation('news');
  const query = useNewsPages(filter);
  return (
    <QueryPart query={query} bare rows={SHOWN}>
      {({ pages: [first] }) =>
        first?.items.length ? (
          <Divided>
            {first.items.slice(0, SHOWN).map((item) => (
              <NewsRow key={item.id} item={item} brief />
            ))}
          </Divided>
        ) : (
          <Text size="label" tone="muted" className="py-6 text-center">
            {t('emptyHint')}
          </Text>
        )
      }
    </QueryPart>
  );
}
