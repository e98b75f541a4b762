import { useChooseDividendMode } from '@hecang/api-client/holding';
import { DIVIDEND_MODES, type HoldingDetail } from '@hecang/domain/holding/holding.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { FailureBanner } from '../ui/Banner';
import { Footnote } from '../ui/Footnote';
import { RadioList } from '../ui/RadioList';
import { Sheet } from '../ui/Sheet';
import { toast } from '../ui/Toast';
import { paramsOf, showHolding } from './use-holding';

interface DividendModeSheetProps {
  holding: HoldingDetail;
  onClose: () => void;
}

export function DividendModeSheet({ holding, onClose }: DividendModeSheetProps): ReactNode {
  const { t } = useTranslation('assets', { keyPrefix: 'dividendMode' });
  const block = useTradingBlock();
  const { code, ...params } = paramsOf(holding);
  const choose = useChooseDividendMode({
    mutation: {
      onSuccess: (changed) => {
        showHolding(changed);
        toast(t('saved', { mode: t(changed.dividendMode) }));
        onClose();
      },
    },
  });
  const disabled = block !== null || choose.isPending;
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <RadioList
        label={t('title')}
        options={DIVIDEND_MODES.map((value) => ({
          value,
          label: t(value),
          hint: t(`${value}Hint`),
          disabled,
        }))}
        value={holding.dividendMode}
        onChange={(dividendMode) => choose.mutate({ code, params, data: { dividendMode } })}
      />
      <FailureBanner error={choose.error} />
      <Footnote text={block ?? t('note')} />
    </Sheet>
  );
}
