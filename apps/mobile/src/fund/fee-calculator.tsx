import { subscriptionFee, type FeeTerms } from '@hecang/domain/fund/subscription-fee.rules';
import { larger, yuan, type Decimal } from '@hecang/domain/number/decimal';
import { amountSchema } from '@hecang/domain/number/decimal.schema';
import Big from 'big.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYuan } from '../format/figures';
import { Caption } from '../ui/Caption';
import { FieldError, Input } from '../ui/Input';
import { Text } from '../ui/Text';

const EXAMPLE_AMOUNT = '1000';

export function FeeCalculator({
  terms,
  minimum,
}: {
  terms: FeeTerms;
  minimum: Decimal;
}): ReactNode {
  const { t } = useTranslation('fund', { keyPrefix: 'fee' });
  const [text, setText] = useState(larger(EXAMPLE_AMOUNT, minimum).toFixed());
  const amount = amountSchema.safeParse(text);
  const fees = amount.success ? subscriptionFee(amount.data, terms) : undefined;
  const saving = fees && Big(fees.standardFee).minus(fees.fee);
  return (
    <View className="mt-2 gap-1 border-t border-rule pt-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text size="label" tone="secondary">
          {t('buy')} ¥
        </Text>
        <Input
          label={t('amount')}
          placeholder={t('amount')}
          value={text}
          onChangeText={setText}
          inputMode="decimal"
          maxLength={20}
          selectTextOnFocus
          className="h-11 w-28 rounded-xl border-[1.5px] border-page bg-page px-2.5 font-strong text-body focus:border-primary"
        />
        <Text aria-live="polite" size="label" tone="secondary" className="grow text-right">
          {t('fee')} <Text strong>{formatYuan(fees?.fee)}</Text>
        </Text>
      </View>
      {text !== '' && <FieldError message={amount.error?.issues[0]?.message} />}
      {saving?.gt(0) && (
        <Caption tone="gold" className="text-right">
          {t('saved', { amount: yuan(saving) })}
        </Caption>
      )}
    </View>
  );
}
