import { reasonNotBuyable } from '@hecang/domain/fund/fund-terms.rules';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { chargedFeeRate } from '@hecang/domain/fund/subscription-fee.rules';
import { sum, toMoney, type Decimal } from '@hecang/domain/number/decimal';
import type { BuyRequest } from '@hecang/domain/order/order-request.schema';
import { dailyCapFault, minimumFault } from '@hecang/domain/order/purchase.rules';
import Big from 'big.js';
import type { Account } from '../account/account.queries';
import { requireRiskMatch } from '../account/account.rules';
import { requireCash } from '../ledger/require-cash';
import { audienceFor, isVisibleTo } from '../market/fund-visibility';
import { pickCard, requireCardLimit } from '../payment/choose-card';
import { orNotFound, Refusal, refuseFault } from '../platform/http/refusal';
import type { OrderDraft, OrderOrigin } from './fund-order';
import type { OrderDesk } from './order-desk';

export interface Purchase {
  account: Account;
  origin: OrderOrigin & { riskConfirmed?: boolean };
  fund: FundTerms;
  amount: Decimal;
}

export interface PurchaseTerms {
  feeRate: Decimal;
  standardFeeRate: Decimal;
  riskConfirmed: boolean;
}

export function refusePrivateFund(fund: FundTerms): void {
  if (fund.type === 'private')
    throw new Refusal('PRIVATE_FUND', '私募基金只能预约认购，不能直接买入或转换');
}

/** To an investor who has not qualified, a private fund does not exist. */
export function fundToBuy(desk: OrderDesk, account: Account, code: string): FundTerms {
  const fund = desk.funds.get(code);
  return orNotFound(fund && isVisibleTo(audienceFor(account), fund) ? fund : undefined, '基金');
}

/** The checks that a buy and the buying leg of a conversion share. */
export function checkPurchase(
  desk: OrderDesk,
  { account, origin, fund, amount }: Purchase,
): PurchaseTerms {
  if (!origin.privateSubscription) refusePrivateFund(fund);
  refuseFault('FUND_NOT_BUYABLE', reasonNotBuyable(fund, desk.freshSince));
  const risk = { riskLevel: fund.riskLevel, riskConfirmed: origin.riskConfirmed };
  const riskConfirmed = requireRiskMatch(account, { ...risk, today: desk.today });
  if (!origin.portfolioId) refuseFault('BELOW_MINIMUM', minimumFault(fund, amount));

  const earlier = desk.purchases.get(account.userId) ?? [];
  const bought = earlier.filter(({ fundCode }) => fundCode === fund.code).map((buy) => buy.amount);
  refuseFault('DAILY_CAP_EXCEEDED', dailyCapFault(fund, amount, sum(bought)));

  const standardFeeRate = orNotFound(fund.standardFeeRate ?? undefined, '基金的费率');
  const feeRate = chargedFeeRate({ standardFeeRate, discountExcluded: fund.discountExcluded });
  return { feeRate, standardFeeRate, riskConfirmed };
}

export function countAgainstCap(desk: OrderDesk, { account, fund, amount }: Purchase): void {
  const { userId } = account;
  const earlier = desk.purchases.get(userId) ?? [];
  desk.purchases.set(userId, [...earlier, { userId, fundCode: fund.code, amount }]);
}

/** Takes the amount out of what the investor's cash or card can still pay. */
export function takePayment(
  desk: OrderDesk,
  { userId, source, cardId, amount }: BuyRequest & OrderOrigin,
): Pick<OrderDraft, 'source' | 'cardId' | 'bankStatus'> {
  if (source === 'cash') {
    const balances = orNotFound(desk.balances.get(userId), '账户');
    requireCash(balances, amount);
    desk.balances.set(userId, { ...balances, cash: toMoney(Big(balances.cash).minus(amount)) });
    return { source };
  }
  const card = pickCard(desk.cards.get(userId) ?? [], cardId);
  requireCardLimit(card, amount);
  card.remainingToday = toMoney(Big(card.remainingToday).minus(amount));
  return { source, cardId: card.id, bankStatus: 'debiting' };
}
