import { useGetCash } from '@hecang/api-client/cash';
import { withdrawCash } from '@hecang/api-client/cash-move';
import { instantCapFault } from '@hecang/domain/cash/cash.rules';
import type { CashAccount, WithdrawRequest } from '@hecang/domain/cash/cash.schema';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoveForm, type MoveForm } from './use-move-form';

type Speed = WithdrawRequest['speed'];

export interface WithdrawParams {
  amount?: string;
  speed?: string;
}

export interface WithdrawForm extends MoveForm {
  cash?: CashAccount;
  speed: Speed;
  chooseSpeed: (speed: Speed) => void;
  /** Set when only the cap on instant withdrawals is in the way. */
  overCap: string | null;
  blockedBy: string | null;
  submit: () => void;
}

export function useWithdrawForm(params: WithdrawParams): WithdrawForm {
  const { t } = useTranslation('cash', { keyPrefix: 'withdraw' });
  const form = useMoveForm(params.amount);
  const cash = useGetCash().data;
  const [speed, setSpeed] = useState<Speed>(params.speed === 'normal' ? 'normal' : 'instant');

  const { amount = '0' } = form;
  const blockedBy = cash && Big(amount).gt(cash.balance) ? t('overBalance') : null;
  const isCapped = cash && speed === 'instant' && !blockedBy;
  const overCap = isCapped ? instantCapFault(amount, cash.instantRemaining) : null;

  return {
    ...form,
    cash,
    speed,
    overCap,
    blockedBy,
    chooseSpeed: (chosen) => {
      form.trade.clearError();
      setSpeed(chosen);
    },
    submit: () => {
      if (blockedBy ?? overCap) return;
      form.submit(t(speed), (body, options) => withdrawCash({ ...body, speed }, options));
    },
  };
}
