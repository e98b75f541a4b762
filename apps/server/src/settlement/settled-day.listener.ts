import { Injectable } from '@nestjs/common';
import { DistributionsChangedEvent } from '../market-import/distributions-changed.event';
import { IncomesChangedEvent } from '../market-import/incomes-changed.event';
import { NavsChangedEvent } from '../market-import/navs-changed.event';
import { refuseSettledDays } from '../market-import/settled-days.rules';
import { listDistributedDays, listReinvestedDays } from './settled-day.queries';

/** A holding never goes back to a day that it is past, so that day's market data is final. */
@Injectable()
export class SettledDayListener {
  constructor(
    distributionsChanged: DistributionsChangedEvent,
    incomesChanged: IncomesChangedEvent,
    navsChanged: NavsChangedEvent,
  ) {
    distributionsChanged.listen(async (tx, days) =>
      refuseSettledDays('DISTRIBUTION_SETTLED', await listDistributedDays(tx, days)),
    );
    incomesChanged.listen(async (tx, days) =>
      refuseSettledDays('INCOME_PAID', await listDistributedDays(tx, days)),
    );
    navsChanged.listen(async (tx, days) =>
      refuseSettledDays('NAV_HAS_PRICED_DIVIDENDS', await listReinvestedDays(tx, days)),
    );
  }
}
