import { hasUnknownLock } from '@hecang/domain/fund/fund-terms.rules';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import type { PortfolioTerms } from '@hecang/domain/portfolio/portfolio.schema';
import type { NewVersion } from '@hecang/domain/portfolio/publishing.schema';
import { blendedRisk } from '@hecang/domain/portfolio/weights.rules';
import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import { Calendar } from '../calendar/calendar';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { Refusal } from '../platform/http/refusal';
import { listFollowers } from './follow.queries';
import { newVersionNotice } from './portfolio-notice.rules';
import { appendVersion } from './version.queries';
import { loadWeightedFunds } from './weighted-funds';

const NOTICES_PER_CHUNK = 2_000;

type Named = Pick<PortfolioTerms, 'id' | 'name'>;

/** A suspension passes, so it keeps no fund out. */
function reasonUnfit(fund: FundTerms): string | null {
  if (fund.type === 'private') return '是私募基金';
  if (fund.currency !== 'CNY') return '以美元计价';
  if (fund.holdingDays || hasUnknownLock(fund)) return '设有持有期';
  return fund.nav === null || fund.standardFeeRate === null ? '尚未公布净值或费率' : null;
}

function refuseUnfit(fund: FundTerms): void {
  const reason = reasonUnfit(fund);
  if (reason) throw new Refusal('FUND_UNFIT', `「${fund.name}」${reason}，不能加入组合`);
}

@Injectable()
export class PublishVersionUseCase {
  constructor(
    private readonly clock: Clock,
    private readonly calendar: Calendar,
    private readonly notify: NotifyUseCase,
  ) {}

  async execute(tx: Transaction, portfolio: Named, next: NewVersion): Promise<void> {
    const today = this.calendar.today();
    const funds = (await loadWeightedFunds(tx, [next], today))(next);
    funds.forEach(refuseUnfit);
    const isNext = await appendVersion(tx, portfolio.id, {
      ...next,
      components: next.components.toSorted((a, b) => Big(b.weight).cmp(a.weight)),
      riskLevel: blendedRisk(funds),
      publishedOn: today,
      effectiveDate: this.calendar.trading.tradeDateAt(this.clock.now()),
    });
    if (!isNext) throw new Refusal('PORTFOLIO_CHANGED', '该组合已有更新的版本，请刷新后再试', 409);
    await this.tellFollowers(tx, portfolio, next.reason);
  }

  private async tellFollowers(tx: Transaction, { id, name }: Named, reason: string): Promise<void> {
    for (let after: string | undefined = '0'; after;) {
      const followers = await listFollowers(tx, id, { after, limit: NOTICES_PER_CHUNK });
      const notices = followers.map((follow) => newVersionNotice(follow, { name, reason }));
      await this.notify.execute(tx, notices);
      after = followers.at(-1)?.userId;
    }
  }
}
