import { placing } from '@hecang/domain/watchlist/edit.rules';
import type { WatchEdit } from '@hecang/domain/watchlist/watchlist.schema';
import { atLast, type DemoStep } from '../demo-step';
import { FEATURED_FUNDS } from '../featured-funds';

const WATCHED = ['hybrid', 'equity', 'index', 'qdii', 'new', 'bond', 'suspended', 'money'] as const;

export const watchlistSteps: DemoStep[] = [
  atLast(({ seasoned }) => {
    const items: WatchEdit[] = [];
    for (const name of WATCHED) {
      items.push(...placing(items, FEATURED_FUNDS[name].code, items.length, Date.now()));
    }
    return seasoned.put('/watchlist', { items });
  }),
];
