import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { Button } from '../ui/Button';
import { Footnote } from '../ui/Footnote';

export function OfferFooter(props: { blockedBy?: string; onBuy: () => void }): ReactNode {
  const { t } = useTranslation('deposit');
  const block = useTradingBlock() ?? props.blockedBy;
  return (
    <>
      {block !== undefined && <Footnote text={block} />}
      <Button label={t('offer.buy')} disabled={block !== undefined} onPress={props.onBuy} />
    </>
  );
}
