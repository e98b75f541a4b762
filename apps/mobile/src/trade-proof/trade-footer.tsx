import type { PropsWithChildren, ReactNode } from 'react';
import { FailureBanner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import { Footnote } from '../ui/Footnote';
import type { Action } from '../ui/Touchable';
import { TradePasswordSheet } from './trade-password-sheet';
import type { Trade } from './use-trade';
import { useTradingBlock } from './use-trading-block';

interface TradeFooterProps extends Action, PropsWithChildren, Pick<ButtonProps, 'variant'> {
  trade: Trade;
  /** Why the form cannot be sent yet. It disables the button and is shown above it. */
  blockedBy?: string | null;
}

/** A trade form's footer. Children stand under a refusal, to offer a way on. */
export function TradeFooter({
  trade,
  blockedBy,
  children,
  ...action
}: TradeFooterProps): ReactNode {
  const block = useTradingBlock() ?? blockedBy;
  return (
    <>
      {!trade.request && <FailureBanner error={trade.error} />}
      {children}
      {block ? <Footnote text={block} /> : null}
      <Button {...action} disabled={Boolean(block)} />
      <TradePasswordSheet trade={trade} />
    </>
  );
}
