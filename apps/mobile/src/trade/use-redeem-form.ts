import { useGetFund } from '@hecang/api-client/fund';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import { unitsSchema } from '@hecang/domain/number/decimal.schema';
import { dailyCapFault, minimumFault } from '@hecang/domain/order/purchase.rules';
import { oversaleFault, reasonNotSellable } from '@hecang/domain/order/sale.rules';
import type { BankCard } from '@hecang/domain/payment/bank-card.schema';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderDates } from '../core/time/use-order-dates';
import { formatUnits } from '../format/amount-words';
import { useRiskMatch, type RiskMatch } from '../trade-proof/use-risk-match';
import type { Trade } from '../trade-proof/use-trade';
import { useQuantityField, type QuantityField } from '../ui/use-quantity-field';
import { previewSale, type SalePreview } from './sale-preview';
import { useOrderTrade } from './use-order-trade';

/** What a link can fill in. `target` is the code of the fund to convert to. */
export interface RedeemParams {
  units?: string;
  destination?: 'cash' | 'bank' | 'fund';
  target?: string;
}

export interface RedeemFacts {
  holding: HoldingDetail;
  /** The main card first. */
  cards: readonly BankCard[];
  calendar: TradingCalendar;
  initial: RedeemParams;
}

interface Destination {
  /** `cash`, `fund`, or a card's id. */
  value: string;
  choose: (value: string) => void;
  card?: BankCard;
  target?: Fund;
  chooseTarget: (fund: Fund) => void;
}

export interface RedeemForm {
  units: QuantityField;
  destination: Destination;
  preview: SalePreview;
  risk: RiskMatch;
  trade: Trade;
  blockedBy: string | null;
  submit: () => void;
}

function useDestination({ cards, initial }: RedeemFacts): Destination {
  const linked = { cash: 'cash', fund: 'fund', bank: cards[0]?.id }[initial.destination ?? 'cash'];
  const [value, choose] = useState(initial.target ? 'fund' : (linked ?? 'cash'));
  const [picked, chooseTarget] = useState<Fund>();
  const named = useGetFund(initial.target ?? '');
  const target = value === 'fund' ? (picked ?? named.data) : undefined;
  return { value, choose, card: cards.find(({ id }) => id === value), target, chooseTarget };
}

export function useRedeemForm(facts: RedeemFacts): RedeemForm {
  const { t } = useTranslation('trade');
  const { holding, calendar, initial } = facts;
  const { fundCode, fundName: name, sellableUnits: sellable } = holding;
  const units = useQuantityField(unitsSchema, (all) => oversaleFault(all, sellable), initial.units);
  const destination = useDestination(facts);
  const { target, card } = destination;
  const datesOf = useOrderDates(calendar);
  const preview = previewSale({ holding, units: units.value, target }, calendar, datesOf);
  const risk = useRiskMatch(target?.riskLevel);
  const trade = useOrderTrade();

  function unitsFault(): string | null {
    if (Big(sellable).eq(0)) return t('redeem.nothingSellable');
    return units.value ? null : (units.fault ?? t('redeem.enterUnits'));
  }

  function targetFault(): string | null {
    if (!target) return destination.value === 'fund' ? t('convert.chooseFirst') : null;
    if (target.code === fundCode) return t('convert.sameFund');
    const amount = preview.sale?.proceeds ?? target.minAmount;
    return target.reasonNotBuyable ?? minimumFault(target, amount) ?? dailyCapFault(target, amount);
  }

  const blockedBy =
    reasonNotSellable(holding.terms) ?? unitsFault() ?? targetFault() ?? risk.blockedBy;

  function submit(): void {
    if (blockedBy || !units.value) return;
    const sale = { fundCode, units: units.value };
    const figure = formatUnits(units.value);
    if (target) {
      const into = { targetFundCode: target.code, riskConfirmed: risk.riskConfirmed };
      const summary = t('convert.summary', { name, target: target.name });
      return trade.place({ kind: 'convert', ...sale, ...into }, { summary, figure });
    }
    const into = { destination: card ? 'bank' : 'cash', cardId: card?.id } as const;
    const summary = t('redeem.summary', { name });
    trade.place({ kind: 'redeem', ...sale, ...into }, { summary, figure });
  }

  return { units, destination, preview, risk, trade, blockedBy, submit };
}
