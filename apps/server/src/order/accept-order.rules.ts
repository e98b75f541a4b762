import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import { feeAtRate } from '@hecang/domain/fund/subscription-fee.rules';
import { sellableUnits } from '@hecang/domain/holding/lot.rules';
import { orderDates, type OrderDates } from '@hecang/domain/order/order-dates.rules';
import type {
  BuyRequest,
  ConvertRequest,
  RedeemRequest,
} from '@hecang/domain/order/order-request.schema';
import { estimateSale, oversaleFault, reasonNotSellable } from '@hecang/domain/order/sale.rules';
import type { Account } from '../account/account.queries';
import { requireNoWithdrawalHold, requireOpen } from '../account/account.rules';
import type { Position } from '../holding/position';
import { pickCard } from '../payment/choose-card';
import { Refusal, refuseFault } from '../platform/http/refusal';
import {
  checkPurchase,
  countAgainstCap,
  fundToBuy,
  refusePrivateFund,
  takePayment,
} from './accept-purchase.rules';
import type { OrderDraft, OrderInstruction, OrderOrigin } from './fund-order';
import { holdingKeyOf, type OrderDesk } from './order-desk';

const draftOf = (
  kind: OrderInstruction['kind'],
  { userId, parent, portfolioId }: OrderOrigin,
  fund: FundTerms,
  dates: OrderDates,
): OrderDraft => ({
  userId,
  kind: parent?.kind ?? kind,
  side: kind === 'buy' ? 'buy' : 'sell',
  parentId: parent?.id,
  portfolioId,
  fundCode: fund.code,
  name: fund.name,
  ...dates,
});

function checkSale(
  desk: OrderDesk,
  sale: (RedeemRequest | ConvertRequest) & OrderOrigin,
): { fund: FundTerms; position: Position } {
  const position = desk.positions.find(holdingKeyOf(sale));
  const fund = desk.funds.get(sale.fundCode);
  if (!position || !fund) throw new Refusal('INSUFFICIENT_UNITS', '您没有持有该基金');
  refuseFault('FUND_NOT_SELLABLE', reasonNotSellable(fund));
  const sellable = sellableUnits(position, fund.holdingDays, desk.tradeDate);
  refuseFault('INSUFFICIENT_UNITS', oversaleFault(sale.units, sellable));
  return { fund, position };
}

function acceptBuy(desk: OrderDesk, account: Account, buy: BuyRequest & OrderOrigin): OrderDraft {
  const { amount } = buy;
  const fund = fundToBuy(desk, account, buy.fundCode);
  const purchase = { account, origin: buy, fund, amount };
  const terms = checkPurchase(desk, purchase);
  const draft = draftOf('buy', buy, fund, orderDates(desk.calendar, desk.tradeDate, { fund }));
  const payment = takePayment(desk, buy);
  countAgainstCap(desk, purchase);
  return { amount, fee: feeAtRate(amount, terms.feeRate), ...draft, ...terms, ...payment };
}

function acceptRedemption(
  desk: OrderDesk,
  account: Account,
  sale: RedeemRequest & OrderOrigin,
): OrderDraft {
  const { units, destination } = sale;
  const { fund, position } = checkSale(desk, sale);
  const toBank = destination === 'bank';
  if (toBank) requireNoWithdrawalHold(account, desk.now);
  const cardId = toBank ? pickCard(desk.cards.get(sale.userId) ?? [], sale.cardId).id : null;
  const dates = orderDates(desk.calendar, desk.tradeDate, { fund, toBank });
  const estimatedAmount = estimateSale(position, fund, { ...dates, units })?.proceeds;
  position.freeze(units);
  return { ...draftOf('redeem', sale, fund, dates), units, estimatedAmount, destination, cardId };
}

/** The target's minimum and daily cap are held against the proceeds at the latest NAV. */
function acceptConversion(
  desk: OrderDesk,
  account: Account,
  sale: ConvertRequest & OrderOrigin,
): OrderDraft {
  const { units, targetFundCode } = sale;
  const { fund, position } = checkSale(desk, sale);
  refusePrivateFund(fund);
  if (targetFundCode === fund.code) throw new Refusal('SAME_FUND', '请选择另一只基金转入');
  const target = fundToBuy(desk, account, targetFundCode);
  const dates = orderDates(desk.calendar, desk.tradeDate, { fund, target });
  const estimatedAmount = estimateSale(position, fund, { ...dates, units })?.proceeds;
  const purchase = { account, origin: sale, fund: target, amount: estimatedAmount ?? '0' };
  const terms = checkPurchase(desk, purchase);
  countAgainstCap(desk, purchase);
  position.freeze(units);
  return {
    ...draftOf('convert', sale, fund, dates),
    units,
    estimatedAmount,
    destination: 'fund',
    targetFundCode,
    riskConfirmed: terms.riskConfirmed,
    buyLeg: { ...draftOf('buy', sale, target, dates), ...terms, estimatedAmount, source: 'fund' },
  };
}

/** Throws a `Refusal`, and then has used up nothing on the desk. */
export function acceptOrder(desk: OrderDesk, instruction: OrderInstruction): OrderDraft {
  const account = requireOpen(desk.accounts.get(instruction.userId));
  switch (instruction.kind) {
    case 'buy':
      return acceptBuy(desk, account, instruction);
    case 'redeem':
      return acceptRedemption(desk, account, instruction);
    case 'convert':
      return acceptConversion(desk, account, instruction);
  }
}
