import { QUESTION_COUNT } from '@hecang/domain/account/risk.rules';
import { inventIdentity } from '../../stand-ins/identities';
import { atFirst, daysAgo, type DemoStep } from '../demo-step';

const R4_ANSWERS = Array<number>(QUESTION_COUNT).fill(3);

export const accountSteps: DemoStep[] = [
  atFirst(({ seasoned }) => seasoned.openAccount(inventIdentity(9_906_540), 'R4')),
  daysAgo(40, ({ seasoned }) => seasoned.post('/me/assessment', { answers: R4_ANSWERS })),
  daysAgo(7, ({ seasoned }) => seasoned.post('/notifications/read')),
  daysAgo(3, ({ saver }) => saver.openAccount(inventIdentity(9_908_011), 'R2')),
];
