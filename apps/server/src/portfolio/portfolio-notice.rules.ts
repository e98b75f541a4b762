import { yuan } from '@hecang/domain/number/decimal';
import type { PortfolioFollow } from '@hecang/domain/portfolio/portfolio.schema';
import type { NewNotice } from '../notification/notice.queries';
import type { StakeKey } from './follow.queries';
import type { Follower } from './rebalance-standing.rules';
import type { SummedTrade, TradeDraft } from './trade.rules';

type Address = Pick<NewNotice, 'userId' | 'topic' | 'link'>;

const ACTIONS = { buy: '组合买入', sell: '组合卖出', rebalance: '调仓' };
const AMOUNTS = { buy: '买入', sell: '到账', rebalance: '转出' };

const toPreview = ({ userId, portfolioId }: StakeKey): Address => ({
  userId,
  topic: 'portfolio',
  link: `/portfolios/${portfolioId}/rebalance`,
});

const toTrade = (userId: string, id: string): Address => ({
  userId,
  topic: 'trade',
  link: `/portfolio-trades/${id}`,
});

export function newVersionNotice(
  follow: PortfolioFollow,
  { name, reason }: { name: string; reason: string },
): NewNotice {
  const next = follow.autoFollow ? '持仓将在下一交易日自动跟随。' : '可查看方案和费用，一键跟随。';
  return { ...toPreview(follow), title: `「${name}」发布调仓`, body: `${next}调仓理由：${reason}` };
}

export const reminderNotice = (follow: StakeKey & { name: string }): NewNotice => ({
  ...toPreview(follow),
  title: '跟随调仓提醒',
  body: `已到您约定跟随「${follow.name}」调仓的日子，点击核对最新费用后提交。`,
});

export const heldUpNotice = (follower: Follower, reason: string): NewNotice => ({
  ...toPreview(follower),
  title: '自动跟随暂未执行',
  body: `「${follower.name}」第 ${follower.version} 版：${reason}。每个交易日会再次尝试。`,
});

export const rebalancePlacedNotice = (draft: Follower & TradeDraft, id: string): NewNotice => ({
  ...toTrade(draft.userId, id),
  title: draft.automatic ? '已自动跟随调仓' : '调仓已提交，部分基金无法交易',
  body: `「${draft.name}」已按第 ${draft.version} 版提交调仓。${draft.note ?? ''}`,
});

/** For a trade with a leg that went through. Each leg that failed has sent a notice of its own. */
export function tradeEndedNotice(trade: SummedTrade): NewNotice {
  const { userId, id, kind, name, status, amount, fee } = trade;
  return {
    ...toTrade(userId, id),
    title: `${ACTIONS[kind]}${status === 'partial' ? '部分完成' : '已完成'}`,
    body: `「${name}」共${AMOUNTS[kind]} ${yuan(amount)}，手续费 ${yuan(fee)}`,
  };
}
