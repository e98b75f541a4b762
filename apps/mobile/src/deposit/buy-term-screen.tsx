import { buyTerm, useListTermRates } from '@hecang/api-client/deposit';
import { TERM_PRODUCT } from '@hecang/domain/deposit/deposit.rules';
import { termDaysSchema } from '@hecang/domain/deposit/term-rate.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingScreen } from '../ui/AwaitingScreen';
import { DepositPurchase } from './deposit-purchase';
import type { DepositParams } from './use-deposit-form';

export function BuyTermScreen(params: DepositParams): ReactNode {
  const { t } = useTranslation('deposit');
  const rates = useListTermRates();
  if (!rates.data) return <AwaitingScreen title={t('buy.title')} query={rates} />;
  const offer = { ...TERM_PRODUCT, bands: rates.data.items, termDaysSchema, buy: buyTerm };
  return <DepositPurchase {...params} offer={offer} />;
}
