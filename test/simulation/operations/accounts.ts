import { RetakeAssessmentUseCase } from '../../../apps/server/src/account/retake-assessment.usecase';

export function retakeAssessment({ id, dice, account }) {
  const [low, high] = [dice.whole(0, 4), dice.whole(0, 4)].sort();
  const answers = Array.from({ length: 10 }, () => dice.whole(low, high));
  return {
    body: { answers },
    sendOnce: (server) => server.use(RetakeAssessmentUseCase).execute(id, answers),
    model: () => account.assess(answers),
  };
}

export function freezeOrUnfreeze({ id, account }) {
  const action = account.isFrozen ? 'unfreeze' : 'freeze';
  return {
    body: { action },
    sendOnce: ({ admin }) =>
      admin.post(`/staff/investors/${id}/${action}`, { reason: '本人来电要求' }),
    model: () => void (account.isFrozen = !account.isFrozen),
  };
}
