import { useGetCash } from '@hecang/api-client/cash';
import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import { rateFor } from '@hecang/domain/deposit/deposit.rules';
import type { Deposit } from '@hecang/domain/deposit/deposit.schema';
import type { BuyFixedIncomeRequest } from '@hecang/domain/deposit/fixed-income.schema';
import type { TermRate } from '@hecang/domain/deposit/term-rate.schema';
import { toMoney, type Decimal } from '@hecang/domain/number/decimal';
import { amountSchema } from '@hecang/domain/number/decimal.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import type { AxiosRequestConfig } from 'axios';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatYuan } from '../format/figures';
import { useRiskMatch } from '../trade-proof/use-risk-match';
import { useTrade, type Trade } from '../trade-proof/use-trade';

/** What differs between buying the term product and a fixed-income product. */
export interface DepositOffer {
  name: string;
  riskLevel: RiskLevel;
  bands: readonly TermRate[];
  termDaysSchema: z.ZodType<number, number>;
  minAmount?: Decimal;
  faultIn?: (amount?: Decimal) => string | undefined;
  buy: (body: BuyFixedIncomeRequest, options: AxiosRequestConfig) => Promise<Deposit>;
}

export interface DepositParams {
  days?: string;
  amount?: string;
}

export interface DepositForm {
  control: Control<Required<DepositParams>, unknown, { days: number; amount: Decimal }>;
  /** Each is missing while what is typed is not valid. */
  amount?: Decimal;
  termDays?: number;
  rate?: Decimal;
  chooseDays: (days: number) => void;
  balance?: Decimal;
  shortfall?: Decimal;
  riskWarning: ReactNode;
  blockedBy?: string | null;
  trade: Trade;
  submit: () => void;
}

const typedNumber = z.string().transform((text) => Number(text.normalize('NFKC')));

export function useDepositForm(offer: DepositOffer, params: DepositParams): DepositForm {
  const { t } = useTranslation('deposit', { keyPrefix: 'buy' });
  const navigation = useAppNavigation();
  const trade = useTrade();
  const { riskConfirmed, ...risk } = useRiskMatch(offer.riskLevel);
  const balance = useGetCash().data?.balance;
  const daysSchema = typedNumber.pipe(offer.termDaysSchema);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ days: daysSchema, amount: amountSchema })),
    defaultValues: {
      days: params.days ?? String(offer.bands[0]?.fromDays),
      amount: params.amount ?? '',
    },
    mode: 'onChange',
  });

  const typed = useWatch({ control });
  const amount = amountSchema.safeParse(typed.amount).data;
  const termDays = daysSchema.safeParse(typed.days).data;
  const rate = termDays ? rateFor(offer.bands, termDays) : undefined;
  const fault = offer.faultIn?.(amount);
  const isShort = !fault && amount && balance && Big(amount).gt(balance);
  const shortfall = isShort ? toMoney(Big(amount).minus(balance)) : undefined;
  const blockedBy = fault ?? risk.blockedBy;

  const submit = handleSubmit(({ days, amount }) => {
    if (blockedBy ?? shortfall) return;
    const terms = { amount, termDays: days, quotedRate: rate, riskConfirmed };
    trade.start({
      summary: t('summary', { name: offer.name, days }),
      figure: formatYuan(amount),
      send: (proof, options) => offer.buy({ ...proof, ...terms }, options),
      onDone: ({ id }) => navigation.replace('Deposit', { id }),
    });
  });
  const chooseDays = (days: number): void =>
    setValue('days', String(days), { shouldValidate: true });

  const figures = { amount, termDays, rate, balance, shortfall };
  return { ...figures, control, chooseDays, riskWarning: risk.warning, blockedBy, trade, submit };
}
