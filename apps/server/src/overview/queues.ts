import type { WorkQueue } from '@hecang/domain/staff/overview.schema';
import type { StaffRole } from '@hecang/domain/staff/role.rules';

export interface QueueSource extends Omit<WorkQueue, 'count'> {
  role: StaffRole;
  /** SQL that follows `FROM`, with a row for each thing that waits. It needs an index. */
  rows: string;
}

/** A day run has passed them by, and written down why. */
export const WAITING_ORDERS = "orders WHERE status = 'submitted' AND reason IS NOT NULL";
export const UNKNOWN_TRANSFERS = "transfers WHERE status = 'pending' AND attempts > 0";

/** Everything that waits for a person. A live event for `/staff/queues` refreshes the counts. */
// prettier-ignore
export const QUEUES: QueueSource[] = [
  { title: '等待净值的订单', role: 'operations', page: 'today', rows: WAITING_ORDERS },
  { title: '缺少的万份收益', role: 'operations', page: 'today', rows: 'awaited_incomes' },
  { title: '待核对的净值', role: 'operations', page: 'flagged-navs', rows: 'navs WHERE flagged' },
  { title: '结果未知的转账', role: 'operations', page: 'today', rows: UNKNOWN_TRANSFERS },
  { title: '多付的赎回款', role: 'operations', page: 'today', rows: 'overpayments WHERE NOT closed' },
  { title: '批处理出错的投资者', role: 'operations', page: 'today', rows: '(SELECT DISTINCT user_id FROM investors_set_aside) AS investor' },
  { title: '待审核的合格投资者', role: 'compliance', page: 'qualifications', rows: "hnw_applications WHERE status = 'pending'" },
  { title: '待回访的私募认购', role: 'compliance', page: 'call-backs', rows: "private_subscriptions WHERE status = 'awaitingCall'" },
  { title: '排队中的咨询', role: 'agent', page: 'desk', rows: "support_chats WHERE status = 'waiting'" },
  { title: '待审核的帖子', role: 'moderator', page: 'moderation', rows: "posts WHERE status = 'hidden'" },
];
