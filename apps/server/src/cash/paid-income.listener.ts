import { Injectable } from '@nestjs/common';
import { IncomesChangedEvent } from '../market-import/incomes-changed.event';
import { refuseSettledDays } from '../market-import/settled-days.rules';
import { listPaidDays } from './paid-income.queries';

/** A day's income is final once cash accounts have had it. */
@Injectable()
export class PaidIncomeListener {
  constructor(incomesChanged: IncomesChangedEvent) {
    incomesChanged.listen(async (tx, days) =>
      refuseSettledDays('INCOME_PAID', await listPaidDays(tx, days)),
    );
  }
}
