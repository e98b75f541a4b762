import { sellPortfolio } from '@hecang/api-client/portfolio-trade';
import { unlessUnpublished, type TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { fractionOf } from '@hecang/domain/number/decimal';
import { typedDecimal } from '@hecang/domain/number/decimal.schema';
import { planSale, quoteMoves, type MovesPlan } from '@hecang/domain/portfolio/moves.rules';
import { saleRatioSchema, type MovesQuote } from '@hecang/domain/portfolio/portfolio-trade.schema';
import type { PortfolioTerms, Stake } from '@hecang/domain/portfolio/portfolio.schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../core/time/business-time';
import { formatPercent } from '../format/figures';
import type { Trade } from '../trade-proof/use-trade';
import { useQuantityField, type QuantityField } from '../ui/use-quantity-field';
import { usePortfolioTrade } from './use-portfolio-trade';

export interface SaleFacts {
  portfolio: PortfolioTerms;
  stake: Stake;
  calendar: TradingCalendar;
}

export interface SaleForm {
  /** A percentage is typed, and its value is the fraction. */
  ratio: QuantityField;
  /** `cash`, or a card's id. */
  destination: string;
  chooseDestination: (destination: string) => void;
  everything: MovesPlan;
  /** For the ratio typed, or until then for everything. */
  quoteTo: (destination: string) => MovesQuote | undefined;
  trade: Trade;
  blockedBy: string | null;
  submit: () => void;
}

export function usePortfolioSale({ portfolio, stake, calendar }: SaleFacts): SaleForm {
  const { t } = useTranslation(['portfolio', 'trade']);
  const percentSchema = typedDecimal(t('sell.ratio'), 2)
    .transform(fractionOf)
    .pipe(saleRatioSchema);
  const ratio = useQuantityField(percentSchema, (value) =>
    planSale(stake.legs, value).moves.length === 0 ? t('sell.tooLittle') : null,
  );
  const [destination, chooseDestination] = useState('cash');
  const [now, trade] = [useNow(), usePortfolioTrade()];
  const everything = planSale(stake.legs, '1');
  const { moves } = ratio.value ? planSale(stake.legs, ratio.value) : everything;
  const typingFault = ratio.value ? null : (ratio.fault ?? t('sell.enter'));
  const blockedBy = moves.length === 0 ? t('trade:redeem.nothingSellable') : typingFault;

  function quoteTo(place: string): MovesQuote | undefined {
    if (moves.length === 0) return undefined;
    const toBank = place !== 'cash';
    return unlessUnpublished(() =>
      quoteMoves(moves, { calendar, tradeDate: calendar.tradeDateAt(now), toBank }),
    );
  }

  function submit(): void {
    if (!ratio.value) return;
    const cardId = destination === 'cash' ? undefined : destination;
    const sale = { ratio: ratio.value, destination: cardId ? 'bank' : 'cash', cardId } as const;
    trade.place({
      summary: t('trade:redeem.summary', { name: portfolio.name }),
      figure: formatPercent(ratio.value),
      send: (proof, options) => sellPortfolio(portfolio.id, { ...sale, ...proof }, options),
    });
  }

  return { ratio, destination, chooseDestination, everything, quoteTo, trade, blockedBy, submit };
}
