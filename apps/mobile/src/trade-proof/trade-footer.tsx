import type { PropsWithChildren, ReactNode } from 'react';
import { FailureBanner } from '../ui/Banner';
import { TradeButtons, type TradeButton } from './trade-buttons';
import { TradePasswordSheet } from './trade-password-sheet';
import type { Trade } from './use-trade';

interface TradeFooterProps extends TradeButton, PropsWithChildren {
  trade: Trade;
}

/** A trade form's footer. Children stand under a refusal, to offer a way on. */
export function TradeFooter({ trade, children, ...button }: TradeFooterProps): ReactNode {
  return (
    <>
      {!trade.request && <FailureBanner error={trade.error} />}
      {children}
      <TradeButtons {...button} />
      <TradePasswordSheet trade={trade} />
    </>
  );
}
