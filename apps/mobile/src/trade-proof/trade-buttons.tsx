import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../ui/Button';
import { Footnote } from '../ui/Footnote';
import type { Action } from '../ui/Touchable';
import { useTradingBlock } from './use-trading-block';

export interface TradeButton extends Action, Pick<ButtonProps, 'variant' | 'busy'> {
  /** Why this one cannot be pressed. Being offline or frozen blocks them all. */
  blockedBy?: string | null;
}

interface TradeButtonsProps extends TradeButton, PropsWithChildren {
  /** Stands before the main button. */
  lesser?: TradeButton | false;
}

/** Buttons that lead to a trade, under the reason that any is disabled. Children start the line. */
export function TradeButtons({ lesser, children, ...main }: TradeButtonsProps): ReactNode {
  const block = useTradingBlock();
  const buttons: TradeButton[] = lesser ? [{ variant: 'secondary', ...lesser }, main] : [main];
  const reason = block ?? buttons.find(({ blockedBy }) => blockedBy)?.blockedBy;
  return (
    <>
      {reason ? <Footnote text={reason} /> : null}
      <View className="flex-row items-center gap-3">
        {children}
        {buttons.map(({ blockedBy, ...button }, index) => (
          <Button
            key={index}
            {...button}
            disabled={Boolean(block ?? blockedBy)}
            className="flex-1"
          />
        ))}
      </View>
    </>
  );
}
