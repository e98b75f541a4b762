import { withThousands } from '@hecang/domain/number/decimal';
import { deadlinesFrom, minimumOf } from '@hecang/domain/private-fund/subscription.rules';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useToday } from '../core/time/business-time';
import { formatYuan } from '../format/figures';
import { FeeFact } from '../trade/buy-amount-card';
import { useMask } from '../ui/Amount';
import { AmountField } from '../ui/AmountField';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { formatDeadline, formatWan } from './private-format';
import type { SubscribeFacts, SubscribeForm } from './use-subscribe-form';

const MULTIPLES = [1, 2, 3];

export function SubscribeAmountCard(props: SubscribeFacts & { form: SubscribeForm }): ReactNode {
  const { fund, balance, form } = props;
  const { t } = useTranslation('privateFund', { keyPrefix: 'subscribe' });
  const [mask, today] = [useMask(), useToday()];
  const { coolingEndsAt, lapsesAt } = deadlinesFrom(useNow());
  const minimum = minimumOf(fund);
  const presets = MULTIPLES.map((times) => Big(minimum).times(times)).map((amount) => ({
    label: t('wan', { wan: formatWan(amount) }),
    value: withThousands(amount),
  }));
  return (
    <Card>
      <AmountField
        {...form.amount.binding}
        label={t('amount')}
        placeholder={t('minimum', { amount: formatYuan(minimum) })}
        hint={t('available', { amount: mask(formatYuan(balance)) })}
        presets={presets}
        onChange={form.trade.clearError}
        onSubmitEditing={form.submit}
      />
      <FeeFact fund={fund} amount={form.amount.value} />
      <Fact label={t('coolingEnds')} value={formatDeadline(coolingEndsAt, today)} />
      <Fact label={t('callBy')} value={formatDeadline(lapsesAt, today)} />
      <Caption className="mt-1">{t('process')}</Caption>
    </Card>
  );
}
