import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, FailureBanner } from '../ui/Banner';
import { TradeButtons, type TradeButton } from './trade-buttons';
import { tradeFailureOf } from './trade-failure';
import { TradePasswordSheet } from './trade-password-sheet';
import type { Trade } from './use-trade';

interface TradeFooterProps extends TradeButton, PropsWithChildren {
  trade: Trade;
}

/** The key lives and dies with the form, so a trade left in doubt must be looked up. */
function Failure({ error }: Pick<Trade, 'error'>): ReactNode {
  const { t } = useTranslation('tradeProof');
  if (!error || tradeFailureOf(error) !== 'unknown') return <FailureBanner error={error} />;
  return <Banner tone="danger" text={t('inDoubt')} />;
}

/** A trade form's footer. Children stand under a refusal, to offer a way on. */
export function TradeFooter({ trade, children, ...button }: TradeFooterProps): ReactNode {
  return (
    <>
      {!trade.request && <Failure error={trade.error} />}
      {children}
      <TradeButtons {...button} />
      <TradePasswordSheet trade={trade} />
    </>
  );
}
