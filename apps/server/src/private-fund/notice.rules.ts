import { dateOf, timeOf } from '@hecang/domain/calendar/business-date';
import { monthDay } from '@hecang/domain/calendar/date-text';
import { yuan } from '@hecang/domain/number/decimal';
import type { Subscription } from '@hecang/domain/private-fund/subscription.schema';
import type { NewNotice } from '../notification/notice.queries';
import type { Verdict } from './application.queries';

export function verdictNotice(userId: string, { status, reason }: Verdict): NewNotice {
  const words =
    status === 'approved'
      ? { title: '合格投资者认证已通过', body: '您现在可以查看并认购私募基金。' }
      : { title: '合格投资者认证未通过', body: `请更换材料后重新提交。原因：${reason}` };
  return { userId, topic: 'account', link: '/private', ...words };
}

function wordsFor(request: Subscription): Pick<NewNotice, 'title' | 'body'> | undefined {
  const subject = `您认购${request.fundName}的申请`;
  const released = `${yuan(request.amount)} 已解冻，可在活钱仓使用。`;
  const deadline = `${monthDay(dateOf(request.lapsesAt))} ${timeOf(request.lapsesAt)}`;
  switch (request.status) {
    case 'awaitingCall':
      return {
        title: '请留意回访电话',
        body: `${subject}已过冷静期，我们将在 ${deadline} 前致电确认。`,
      };
    case 'ordered':
      return { title: '私募认购已下单', body: `${subject}已通过回访，份额确认后将再通知您。` };
    case 'declined':
      return { title: '私募认购已取消', body: `${subject}已按您在回访中的意愿取消，${released}` };
    case 'lapsed':
      return { title: '私募认购已失效', body: `${subject}未能按期完成回访，${released}` };
    case 'failed':
      return {
        title: '私募认购未能下单',
        body: `${subject}未能下单：${request.reason}。${released}`,
      };
    // The investor has just done these themselves.
    case 'cooling':
    case 'withdrawn':
      return undefined;
  }
}

/** What the investor is told when a request reaches its present status. */
export function progressNotices(request: Subscription): NewNotice[] {
  const words = wordsFor(request);
  const link = `/private/subscriptions/${request.id}`;
  return words ? [{ userId: request.userId, topic: 'trade', link, ...words }] : [];
}
