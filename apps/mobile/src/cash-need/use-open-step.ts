import type { SaleStep, WithdrawalStep } from '@hecang/domain/cash-need/cash-need.schema';
import { useAppNavigation } from '../core/navigation/use-app-navigation';

export type OpenStep = (step: SaleStep | WithdrawalStep) => void;

/** Opens a step's ordinary form, filled in. */
export function useOpenStep(): OpenStep {
  const { navigate } = useAppNavigation();
  return (step) =>
    step.kind === 'redeem'
      ? navigate('Redeem', {
          code: step.fundCode,
          units: step.units,
          destination: step.destination,
        })
      : navigate('Withdraw', { amount: step.amount, speed: step.speed });
}
