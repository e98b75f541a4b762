import { signInReplySchema, userSchema } from '@hecang/domain/account/account.schema';
import { pageSchema } from '@hecang/domain/api/page.schema';
import { calendarSchema } from '@hecang/domain/calendar/calendar.schema';
import { cashYieldSchema } from '@hecang/domain/cash/cash-yield.schema';
import { cashAccountSchema, cashMoveSchema } from '@hecang/domain/cash/cash.schema';
import {
  fundChartSchema,
  fundDaySchema,
  indexChartSchema,
} from '@hecang/domain/fund/fund-history.schema';
import { fundDetailSchema, fundPageSchema } from '@hecang/domain/fund/fund.schema';
import { estimateSchema, indexQuoteSchema } from '@hecang/domain/fund/quote.schema';
import { holdingDetailSchema, holdingSchema } from '@hecang/domain/holding/holding.schema';
import { assetsSchema } from '@hecang/domain/insight/assets.schema';
import { articleSchema, newsItemSchema } from '@hecang/domain/news/news.schema';
import { orderSchema } from '@hecang/domain/order/order.schema';
import { bankCardSchema } from '@hecang/domain/payment/bank-card.schema';
import { watchlistSchema } from '@hecang/domain/watchlist/watchlist.schema';
import { assets, card, cash, holding, order, topUp, user, watchlist } from './canned-investor';
import { article, days, fund, indexQuote, unquotedFund } from './canned-market';

const pageOf = (schema, items) => pageSchema(schema).parse({ items, nextCursor: null });
const funds = [fund, unquotedFund];

/** Each reply passes the schema that the real route answers by, so none can drift from it. */
export const CANNED_REPLIES = {
  'HEAD /health': null,
  'GET /events': null,
  'POST /auth/refresh': signInReplySchema.parse({ token: 'renewed', refreshToken: 'next', user }),
  'GET /me': userSchema.parse(user),
  'GET /calendar': calendarSchema.parse({ closures: ['2026-01-01', '2026-10-01'] }),
  'GET /cards': pageOf(bankCardSchema, [card]),

  'GET /cash': cashAccountSchema.parse(cash),
  'GET /cash/yields': pageOf(cashYieldSchema, days),
  'GET /cash/moves': pageOf(cashMoveSchema, [topUp]),
  'GET /cash/moves/1': cashMoveSchema.parse(topUp),
  'POST /cash/top-up': cashMoveSchema.parse(topUp),

  'GET /funds': fundPageSchema.parse({ items: funds, nextCursor: null, total: funds.length }),
  'GET /funds/901204': fundDetailSchema.parse(fund),
  'GET /funds/901204/chart': fundChartSchema.parse({ index: indexQuote, points: days }),
  'GET /funds/901204/navs': pageOf(fundDaySchema, days.toReversed()),
  'GET /estimates': pageOf(estimateSchema, funds),
  'GET /indices/quotes': pageOf(indexQuoteSchema, [indexQuote]),
  'GET /indices/000300/chart': indexChartSchema.parse({ points: days }),
  'GET /news': pageOf(newsItemSchema, [article]),
  'GET /news/1': articleSchema.parse(article),

  'GET /orders': pageOf(orderSchema, [order]),
  'GET /orders/1': orderSchema.parse(order),
  'GET /holdings': pageOf(holdingSchema, [holding]),
  'GET /holdings/901204': holdingDetailSchema.parse(holding),
  'GET /assets': assetsSchema.parse(assets),

  'GET /watchlist': watchlistSchema.parse(watchlist),
  'PUT /watchlist': watchlistSchema.parse(watchlist),
};
