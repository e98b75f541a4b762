import type { FeedNews } from '@hecang/domain/news/news.schema';
import { Injectable } from '@nestjs/common';
import type { NamedFund } from '../market/fund-terms.queries';
import { fundsNamedIn, listRestrictedFunds } from '../market/fund-visibility';
import type { Transaction } from '../platform/database/sql';
import { Refusal } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import { sanitiseBody, summaryOf } from './news-body.rules';
import { searchKeysOf, wordsOf } from './news-search.rules';
import { relinkFunds, upsertNews, type NewsRow } from './news.queries';

@Injectable()
export class SaveNewsUseCase {
  constructor(private readonly live: LiveEvents) {}

  /** Adds items, and corrects those it has. Answers with the ids of those that changed. */
  async execute(tx: Transaction, items: readonly FeedNews[]): Promise<string[]> {
    if (items.length === 0) return [];
    const restricted = await listRestrictedFunds(tx);
    const lastOfEach = new Map(items.map((item) => [item.externalId, rowOf(item, restricted)]));
    const ids = await upsertNews(tx, [...lastOfEach.values()]);
    if (ids.length > 0) {
      await relinkFunds(tx, ids);
      // Only the count is read again: a list must not shift under somebody who is reading it.
      await this.live.toEveryone(tx, '/news/new-items');
    }
    return ids;
  }
}

/** An item that mentions a private fund is linked to it, and so hidden with it, tagged or not. */
function rowOf(item: FeedNews, restricted: readonly NamedFund[]): NewsRow {
  const body = sanitiseBody(item.body);
  const summary = summaryOf(body);
  if (!summary) throw new Refusal('EMPTY_ARTICLE', `《${item.title}》的正文没有可显示的文字`);
  const mentioned = fundsNamedIn(`${item.title} ${body}`, restricted);
  const fundCodes = [...new Set([...item.fundCodes, ...mentioned.map((fund) => fund.code)])];
  const words = [...wordsOf(item.title), ...fundCodes];
  const search = { searchText: words.join(' '), searchKeys: searchKeysOf(words) };
  return { ...item, body, summary, fundCodes, ...search };
}
