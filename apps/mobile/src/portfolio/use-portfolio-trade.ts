import { getGetPortfolioTradeQueryKey } from '@hecang/api-client/portfolio-trade';
import type { PortfolioTrade } from '@hecang/domain/portfolio/portfolio-trade.schema';
import { queryClient } from '../core/api/query-client';
import { moneyKey } from '../core/api/use-money-query';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useTrade, type Trade, type TradeRequest } from '../trade-proof/use-trade';

interface PortfolioTrading extends Trade {
  place: (request: Omit<TradeRequest<PortfolioTrade>, 'onDone'>) => void;
}

/** Puts a reply on screen without reading it again. */
export const showTrade = (trade: PortfolioTrade): void =>
  void queryClient.setQueryData(moneyKey(getGetPortfolioTradeQueryKey(trade.id)), trade);

/** Asks for the trade password, places the trade, and puts its page in the form's place. */
export function usePortfolioTrade(): PortfolioTrading {
  const trade = useTrade();
  const navigation = useAppNavigation();

  function onDone(placed: PortfolioTrade): void {
    showTrade(placed);
    navigation.replace('PortfolioTrade', { id: placed.id });
  }

  return { ...trade, place: (request) => trade.start({ ...request, onDone }) };
}
