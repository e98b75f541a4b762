import type { FollowRequest, PortfolioFollow } from '@hecang/domain/portfolio/portfolio.schema';
import { Injectable } from '@nestjs/common';
import { AccountClosingEvent } from '../account/account-closing.event';
import { CheckTradeProofUseCase } from '../account/check-trade-proof.usecase';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import { deleteFollows, startFollowing, stopFollowing, type StakeKey } from './follow.queries';

export const OWN_PORTFOLIOS_PATH = '/portfolios/mine';

@Injectable()
export class Follows {
  constructor(
    private readonly db: Database,
    private readonly live: LiveEvents,
    private readonly checkTradeProof: CheckTradeProofUseCase,
    accountClosing: AccountClosingEvent,
  ) {
    accountClosing.listen((tx, { userId }) => deleteFollows(tx, userId));
  }

  /** Auto-follow trades without asking again, so turning it on takes the trade password. */
  async start(key: StakeKey, { autoFollow, ...proof }: FollowRequest): Promise<PortfolioFollow> {
    if (autoFollow) await this.checkTradeProof.execute(key.userId, proof);
    const follow = orNotFound(await startFollowing(this.db, key, autoFollow), '组合');
    await this.live.toInvestors(this.db, [key.userId], OWN_PORTFOLIOS_PATH);
    return follow;
  }

  async stop(key: StakeKey): Promise<void> {
    await stopFollowing(this.db, key);
    await this.live.toInvestors(this.db, [key.userId], OWN_PORTFOLIOS_PATH);
  }
}
