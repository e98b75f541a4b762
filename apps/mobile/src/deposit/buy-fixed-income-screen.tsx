import { buyFixedIncome, useGetFixedIncome } from '@hecang/api-client/fixed-income';
import { bandsOf, purchaseFault } from '@hecang/domain/deposit/deposit.rules';
import { buyFixedIncomeSchema } from '@hecang/domain/deposit/fixed-income.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingScreen } from '../ui/AwaitingScreen';
import { DepositPurchase } from './deposit-purchase';
import type { DepositOffer, DepositParams } from './use-deposit-form';

export function BuyFixedIncomeScreen({ id, ...params }: DepositParams & { id: string }): ReactNode {
  const { t } = useTranslation('deposit');
  const query = useGetFixedIncome(id);
  const product = query.data;
  if (!product) return <AwaitingScreen title={t('buy.title')} query={query} />;
  const offer: DepositOffer = {
    ...product,
    bands: bandsOf(product.terms),
    termDaysSchema: buyFixedIncomeSchema.shape.termDays,
    faultIn: (amount) => purchaseFault(product, amount)?.reason,
    buy: (body, options) => buyFixedIncome(id, body, options),
  };
  return <DepositPurchase {...params} offer={offer} />;
}
