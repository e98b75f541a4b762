import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { RemindOfAssessmentsUseCase } from '../account/remind-of-assessments.usecase';
import { FireAlertsUseCase } from '../alert/fire-alerts.usecase';
import { SendSaleRemindersUseCase } from '../alert/send-sale-reminders.usecase';
import { ForgetLapsedSignInsUseCase } from '../auth/forget-lapsed-sign-ins.usecase';
import { Calendar } from '../calendar/calendar';
import { RemindOfStepsUseCase } from '../cash-need/remind-of-steps.usecase';
import { CreditCashIncomeUseCase } from '../cash/credit-cash-income.usecase';
import { PayDueWithdrawalsUseCase } from '../cash/pay-due-withdrawals.usecase';
import { MatureDepositsUseCase } from '../deposit/mature-deposits.usecase';
import { RefreshFiguresUseCase } from '../market/refresh-figures.usecase';
import { ChaseTransfersUseCase } from '../payment/chase-transfers.usecase';
import { CheckResumeRulesUseCase } from '../plan/check-resume-rules.usecase';
import { RunPlansUseCase } from '../plan/run-plans.usecase';
import { WarnOfShortfallsUseCase } from '../plan/warn-of-shortfalls.usecase';
import { AdvanceSubscriptionsUseCase } from '../private-fund/advance-subscriptions.usecase';
import { AutoFollowUseCase } from '../portfolio/auto-follow.usecase';
import { RebalanceReminders } from '../portfolio/rebalance-reminders';
import { PostponeTradesUseCase } from '../postponement/postpone-trades.usecase';
import { RecordReconciliationUseCase } from '../reconciliation/record-reconciliation.usecase';
import { PayRedemptionsUseCase } from '../settlement/pay-redemptions.usecase';
import { SettleDayUseCase } from '../settlement/settle-day.usecase';
import { NotifyMissedRepliesUseCase } from '../support/notify-missed-replies.usecase';
import { warnOfCalendarEnd } from './calendar-end';
import { NoteAwaitedIncomesUseCase } from './note-awaited-incomes.usecase';

/** Named steps, in order. Each can be repeated, or killed and begun again, with the same result. */
export type Steps = Record<string, () => Promise<unknown>>;

export interface RunDay {
  date: BusinessDate;
  isTradingDay: boolean;
  /** False while catching up, when a later close will replace this one's figures. */
  isLatest: boolean;
}

@Injectable()
export class DaySteps {
  constructor(
    private readonly calendar: Calendar,
    private readonly chaseTransfers: ChaseTransfersUseCase,
    private readonly refreshFigures: RefreshFiguresUseCase,
    private readonly postponeTrades: PostponeTradesUseCase,
    private readonly creditCashIncome: CreditCashIncomeUseCase,
    private readonly payDueWithdrawals: PayDueWithdrawalsUseCase,
    private readonly matureDeposits: MatureDepositsUseCase,
    private readonly settleDay: SettleDayUseCase,
    private readonly payRedemptions: PayRedemptionsUseCase,
    private readonly advanceSubscriptions: AdvanceSubscriptionsUseCase,
    private readonly checkResumeRules: CheckResumeRulesUseCase,
    private readonly runPlans: RunPlansUseCase,
    private readonly warnOfShortfalls: WarnOfShortfallsUseCase,
    private readonly autoFollow: AutoFollowUseCase,
    private readonly rebalanceReminders: RebalanceReminders,
    private readonly fireAlerts: FireAlertsUseCase,
    private readonly sendSaleReminders: SendSaleRemindersUseCase,
    private readonly noteAwaitedIncomes: NoteAwaitedIncomesUseCase,
    private readonly remindOfSteps: RemindOfStepsUseCase,
    private readonly notifyMissedReplies: NotifyMissedRepliesUseCase,
    private readonly recordReconciliation: RecordReconciliationUseCase,
    private readonly remindOfAssessments: RemindOfAssessmentsUseCase,
    private readonly forgetLapsedSignIns: ForgetLapsedSignInsUseCase,
  ) {}

  morning(day: RunDay): Steps {
    return {
      postponements: () => this.postponeTrades.execute(),
      cashIncome: () => this.creditCashIncome.execute(day.date),
      deposits: () => this.matureDeposits.execute(day.date),
      withdrawals: () => this.payDueWithdrawals.execute(day.date),
      transfers: () => this.chaseTransfers.execute('all'),
      orders: () => this.settleDay.execute(day.date),
      redemptions: () => this.payRedemptions.execute(day.date),
      ...(day.isTradingDay && { autoFollow: () => this.autoFollow.execute(day.date) }),
      plans: () => this.runPlans.execute(day.date),
      rebalanceReminders: () => this.rebalanceReminders.send(day.date),
      saleReminders: () => this.sendSaleReminders.execute(day.date),
      ...(day.isLatest && {
        awaitedIncomes: () => this.noteAwaitedIncomes.execute(day.date),
        cashNeeds: () => this.remindOfSteps.execute(day.date),
        assessments: () => this.remindOfAssessments.execute(day.date),
        signIns: () => this.forgetLapsedSignIns.execute(),
        calendar: () => warnOfCalendarEnd(this.calendar),
        reconciliation: () => this.recordReconciliation.scheduleDaily(),
      }),
    };
  }

  close(day: RunDay): Steps {
    return {
      ...(day.isLatest && { figures: () => this.refreshFigures.execute(this.calendar.today()) }),
      alerts: () => this.fireAlerts.execute(day.date),
      pausedPlans: () => this.checkResumeRules.execute(day.date),
      planShortfalls: () => this.warnOfShortfalls.execute(),
    };
  }

  /** Stored deadlines, which can fall at any minute. */
  sweep(now: Date): Steps {
    return {
      transfers: () => this.chaseTransfers.execute('due'),
      privateSubscriptions: () => this.advanceSubscriptions.execute(now),
      planShortfalls: () => this.warnOfShortfalls.execute(),
      supportReplies: () => this.notifyMissedReplies.execute(),
    };
  }
}
