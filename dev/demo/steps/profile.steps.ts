import { atFirst, daysAgo, type DemoStep } from '../demo-step';

export const profileSteps: DemoStep[] = [
  atFirst(({ seasoned }) => seasoned.put('/me/nickname', { nickname: '慢慢收麦子' })),
  daysAgo(7, ({ seasoned }) => seasoned.post('/notifications/read')),
];
