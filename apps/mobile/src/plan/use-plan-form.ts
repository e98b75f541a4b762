import { createPlan, editPlan } from '@hecang/api-client/plan-change';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import { amountSchema } from '@hecang/domain/number/decimal.schema';
import { dailyCapFault, minimumFault } from '@hecang/domain/order/purchase.rules';
import type { Plan, PlanDetail } from '@hecang/domain/plan/plan.schema';
import type { Schedule } from '@hecang/domain/plan/schedule.rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatYuan } from '../format/figures';
import { useRiskMatch, type RiskMatch } from '../trade-proof/use-risk-match';
import { useTrade, type Trade } from '../trade-proof/use-trade';
import { toast } from '../ui/Toast';
import { useQuantityField, type QuantityField } from '../ui/use-quantity-field';
import { formatSchedule, scheduleIn, type DraftParams } from './plan-draft';
import { showPlan } from './show-plan';

export interface PlanSubject {
  /** Absent until one is chosen. */
  fund?: Fund;
  draft: DraftParams;
  /** The plan that is being changed. */
  edited?: Plan;
}

interface PlanFormState {
  amount: QuantityField;
  schedule: Schedule;
  setSchedule: (schedule: Schedule) => void;
  /** `cash`, or a card's id. */
  source: string;
  setSource: (source: string) => void;
  risk: RiskMatch;
  trade: Trade;
  blockedBy: string | null;
  submit: () => void;
}

export function usePlanForm({ fund, draft, edited }: PlanSubject): PlanFormState {
  const { t } = useTranslation('plan', { keyPrefix: 'form' });
  const navigation = useAppNavigation();
  const faultOf = (value: Decimal): string | null =>
    fund ? (minimumFault(fund, value) ?? dailyCapFault(fund, value)) : null;
  const amount = useQuantityField(amountSchema, faultOf, draft.amount);
  const [schedule, setSchedule] = useState(scheduleIn(draft));
  const [source, setSource] = useState(edited?.cardId ?? 'cash');
  const risk = useRiskMatch(fund?.riskLevel);
  const trade = useTrade();

  const amountFault = amount.value ? null : (amount.fault ?? t('amountFirst'));
  const blockedBy = fund
    ? (fund.reasonNotBuyable ?? amountFault ?? risk.blockedBy)
    : t('fundFirst');

  function finish(plan: PlanDetail): void {
    showPlan(plan);
    toast(t(edited ? 'saved' : 'created'));
    if (edited) navigation.popTo('Plan', { id: plan.id });
    else navigation.replace('Plan', { id: plan.id });
  }

  function submit(): void {
    if (blockedBy || !fund || !amount.value) return;
    const cardId = source === 'cash' ? undefined : source;
    const payment = { amount: amount.value, source: cardId ? 'bank' : 'cash', cardId } as const;
    const terms = { ...schedule, ...payment, riskConfirmed: risk.riskConfirmed };
    trade.start({
      summary: t('summary', { schedule: formatSchedule(schedule), name: fund.name }),
      figure: formatYuan(amount.value),
      passwordOnly: edited !== undefined,
      send: (proof, options) =>
        edited
          ? editPlan(edited.id, { ...terms, ...proof })
          : createPlan({ ...terms, ...proof, fundCode: fund.code }, options),
      onDone: finish,
    });
  }

  return { amount, schedule, setSchedule, source, setSource, risk, trade, blockedBy, submit };
}
