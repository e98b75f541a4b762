import { riskLevelOf } from '@hecang/domain/account/risk.rules';
import { dateOf, instantAt } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { lockInvestor } from '../ledger/ledger.queries';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import { countAssessmentsSince, insertAssessment, setRiskLevel } from './assessment.queries';

/** Room to correct a slip, and too little to try answers until the level suits. */
const ASSESSMENTS_PER_DAY = 3;

@Injectable()
export class RetakeAssessmentUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveEvents,
  ) {}

  execute(userId: string, answers: readonly number[]): Promise<void> {
    const at = this.clock.now();
    const assessment = { userId, answers, riskLevel: riskLevelOf(answers), at };
    return this.db.transaction(async (tx) => {
      await lockInvestor(tx, userId);
      const madeToday = await countAssessmentsSince(tx, userId, instantAt(dateOf(at), '00:00'));
      if (madeToday >= ASSESSMENTS_PER_DAY) {
        throw new Refusal(
          'TOO_MANY_ASSESSMENTS',
          `每天最多测评 ${ASSESSMENTS_PER_DAY} 次，请明天再试`,
        );
      }
      await insertAssessment(tx, assessment);
      await setRiskLevel(tx, assessment);
      await this.live.toInvestors(tx, [userId], '/me');
    });
  }
}
