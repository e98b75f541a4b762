import { dayText } from '@hecang/domain/calendar/date-text';
import { withThousands, yuan } from '@hecang/domain/number/decimal';
import type { NewNotice } from '../notification/notice.queries';
import type { FundOrder } from './fund-order';
import { known } from './order-change.rules';

type Words = Pick<NewNotice, 'title' | 'body'>;

const amountOf = (order: FundOrder): string => yuan(known(order, 'amount'));
const unitsOf = (order: FundOrder): string => `${withThousands(known(order, 'units'))} 份`;

function actionOf(order: FundOrder): string {
  if (order.source === 'fund' || order.destination === 'fund') return '转换';
  if (order.kind === 'plan') return '定投';
  return order.side === 'buy' ? '买入' : '卖出';
}

function whatCameBack(order: FundOrder): string {
  if (order.side === 'sell') return `${unitsOf(order)}已解冻`;
  if (order.bankStatus === 'declined') return '银行卡没有被扣款';
  if (order.source === 'fund') return `转出所得 ${amountOf(order)} 已存入活钱仓`;
  return `${amountOf(order)} ${order.source === 'cash' ? '已退回活钱仓' : '将退回银行卡'}`;
}

function saleWords(order: FundOrder): Words {
  const sold = `${order.name} ${unitsOf(order)}已卖出，${amountOf(order)}`;
  if (order.status === 'confirmed' && order.settleDate) {
    return { title: '卖出已确认', body: `${sold} 预计${dayText(order.settleDate)}到银行卡` };
  }
  const place = order.destination === 'bank' ? '银行卡' : '活钱仓';
  return { title: '卖出已到账', body: `${sold} 已转入${place}` };
}

function wordsFor(order: FundOrder): Words {
  const { name, reason } = order;
  if (order.bankStatus === 'returned') {
    const body = `${name}：${reason}。${amountOf(order)} 已存入活钱仓`;
    return { title: '款项未能转入银行卡', body };
  }
  if (order.status === 'failed') {
    return { title: `${actionOf(order)}失败`, body: `${name}：${reason}。${whatCameBack(order)}` };
  }
  if (order.status === 'submitted') {
    return { title: `${actionOf(order)}确认延后`, body: `${name}：${reason}` };
  }
  if (order.side === 'sell') return saleWords(order);
  const body = `${name} ${amountOf(order)} 按净值 ${order.nav} 确认为 ${unitsOf(order)}`;
  return { title: `${actionOf(order)}已确认`, body };
}

/** Tells the investor of the state that an order has just reached. */
export const orderNotice = (order: FundOrder): NewNotice => ({
  userId: order.userId,
  topic: 'trade',
  link: `/orders/${order.id}`,
  ...wordsFor(order),
});
