import { dateOf } from '@hecang/domain/calendar/business-date';
import { inventIdentity } from '../../stand-ins/identities';
import { atFirst, daysAgo, type DemoStep } from '../demo-step';

export const accountSteps: DemoStep[] = [
  atFirst(({ seasoned }) => seasoned.openAccount(inventIdentity(9_906_540), 'R4')),
  daysAgo(3, ({ saver }) => saver.openAccount(inventIdentity(9_908_011), 'R2')),
  daysAgo(20, ({ seasoned, sandbox: { db, clock } }) =>
    db.run('UPDATE accounts SET risk_assessed_at = $2 WHERE user_id = $1', [
      seasoned.id,
      dateOf(clock.now()),
    ]),
  ),
];
