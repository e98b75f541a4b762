import { placeOrder } from '@hecang/api-client/order';
import type { OrderRequest } from '@hecang/domain/order/order-request.schema';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { showOrder } from '../order/show-order';
import { useTrade, type Trade } from '../trade-proof/use-trade';

interface OrderTrade extends Trade {
  place: (order: OrderRequest, words: { summary: string; figure: string }) => void;
}

/** Asks for the trade password, places the order, and puts its result in the form's place. */
export function useOrderTrade(): OrderTrade {
  const trade = useTrade();
  const navigation = useAppNavigation();
  return {
    ...trade,
    place: (order, words) =>
      trade.start({
        ...words,
        send: (proof, options) => placeOrder({ ...order, ...proof }, options),
        onDone: (placed) => {
          showOrder(placed);
          navigation.replace('OrderResult', { id: placed.id });
        },
      }),
  };
}
