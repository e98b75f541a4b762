import type { Page } from '@hecang/domain/api/page.schema';
import type { NewsQuery, StaffNewsItem } from '@hecang/domain/news/news.schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { listFundNews, listNews, searchNews, type Reader } from './news-page.queries';
import { searchKeysOf, wordsOf } from './news-search.rules';

@Injectable()
export class ListNewsUseCase {
  constructor(private readonly db: Database) {}

  async execute(reader: Reader, query: NewsQuery): Promise<Page<StaffNewsItem>> {
    const { q, fundCode } = query;
    if (!q) return (fundCode ? listFundNews : listNews)(this.db, reader, query);
    if (wordsOf(q).length === 0) return wholePage([]);
    const words = wordsOf(`${q} ${fundCode ?? ''}`);
    const search = { ...query, words, keys: searchKeysOf(words) };
    return this.db.snapshot((tx) => searchNews(tx, reader, search));
  }
}
