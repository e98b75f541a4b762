import type { FundType } from '@hecang/domain/fund/fund-terms.schema';
import { nth } from '../dice';
import { THEMES } from '../market/themes';
import type { Writer } from './desk';
import { comment, houseView } from './market-stories';

interface Facts {
  count: number;
  company: string;
  theme: string;
}

/** The kind of fund that it is about, its title, then its paragraphs. */
type Angle = (facts: Facts) => [FundType, string, ...string[]];

const ANGLES: Angle[] = [
  ({ count }) => [
    'bond',
    `债基发行回暖，${count}只短久期产品排队登场`,
    `本周共有${count}只债券基金开始募集，多数以中短期限的高等级债券为主要投资对象。`,
    '渠道人士说，客户问得最多的已经不是收益有多高，而是最多可能回撤多少。',
  ],
  ({ count }) => [
    'index',
    `宽基指数基金一周净流入${count * 6}亿元`,
    '资金继续借道指数基金入市，大盘宽基最受青睐，行业主题产品则有进有出。',
    '从申购时点看，下跌日的流入明显多于上涨日，越跌越买的特征较为突出。',
  ],
  ({ count, company }) => [
    'hybrid',
    `${company}宣布自购${count * 100}万元，承诺持有不少于一年`,
    `${company}将以自有资金申购旗下权益基金，部分基金经理同时跟投。`,
    '自购表明管理人愿意与持有人共担风险，但它并不是市场见底的可靠信号。',
  ],
  ({ count }) => [
    'qdii',
    `海外额度再趋紧张，${count}只基金调整申购上限`,
    '随着境外资产配置需求上升，多只跨境基金下调了单日申购上限，定投同样受到限制。',
    '业内提醒，限购只与外汇额度有关，不代表产品稀缺，更不是追高的理由。',
  ],
  ({ theme }) => [
    'equity',
    `机构调仓动向浮现：${theme}成为加仓最多的方向`,
    `根据净值走势测算，主动权益基金近期提高了${theme}板块的配置比例，整体仓位变化不大。`,
    '测算结果与真实持仓可能存在偏差，准确数字仍要等待定期报告披露。',
  ],
  ({ count }) => [
    'index',
    `调查：${count + 40}%的年轻基民从定投开始第一笔投资`,
    '一份面向个人投资者的问卷显示，小额、定期、买指数，是年轻人最常见的入门方式。',
    '坚持两年以上的受访者不足三成，中途停止的首要原因是账户出现浮亏。',
  ],
  ({ count }) => [
    'bond',
    `分红季来了，本月已有${count * 4}只基金派发红包`,
    '债券基金仍是分红主力，红利主题的权益基金分红次数也明显增多。',
    '分红之后净值会相应下调，持有人的总资产并不因此增加。',
  ],
  ({ theme }) => [
    'hybrid',
    `绩优基金接连限购，${theme}赛道太挤了吗`,
    `多只重仓${theme}板块的基金近日限制大额申购，理由均为保护现有持有人的利益。`,
    '规模增长过快会摊薄收益、增加调仓难度，限购往往也透露出基金经理对估值的谨慎。',
  ],
  ({ count }) => [
    'index',
    `费率竞争延续，又有${count}只基金酝酿降费`,
    '指数产品高度同质，费率正在成为基金公司争夺长期资金的主要手段。',
    '每年0.3个百分点的差别看似不大，持有十年就相当于少付约3%的费用。',
  ],
  ({ company }) => [
    'hybrid',
    `${company}把考核期拉长到五年，持有人盈亏计入绩效`,
    '新的考核办法降低了短期排名的权重，基金经理的部分奖金将递延发放。',
    '公司表示，基金赚钱而基民不赚钱的问题，需要从激励机制上着手解决。',
  ],
  ({ count }) => [
    'bond',
    `理财资金寻找新去处，低波动基金规模月增${count}%`,
    '一批长期存款陆续到期，部分资金转向了短债基金和偏债混合基金。',
    '这类产品的波动小于股票基金，但净值仍会涨跌，不能当作存款看待。',
  ],
  ({ count, theme }) => [
    'equity',
    `新基金建仓提速，${count}只产品成立首周即入场`,
    `多只新成立的基金净值已经出现波动，走势与${theme}板块较为接近。`,
    '新基金通常有数月建仓期，其间仓位较低，上涨时可能跟不上同类的老基金。',
  ],
  ({ count }) => [
    'hybrid',
    `持有时间越长越容易赚钱？${count * 10}万个账户给出答案`,
    '一项对个人账户的统计显示，持有三年以上的账户，盈利比例明显高于持有不足三个月的账户。',
    '频繁买卖除了容易追涨杀跌，还要多付赎回费，两者都在侵蚀收益。',
  ],
];

/** Angles take turns, so that neighbours on the front page never read alike. */
export const headline: Writer = (desk, turn) => {
  const angle = nth([...ANGLES, undefined], turn);
  if (!angle) return houseView(desk, turn);
  const [type, title, ...paragraphs] = angle({
    count: desk.dice.whole(8, 30),
    company: desk.oneFund(() => true).company,
    theme: desk.dice.pick(Object.values(THEMES)).name,
  });
  const funds = desk.someFunds(3, (fund) => fund.type === type);
  const outlook = type === 'bond' ? [] : [`谈及后市，${comment(desk)}`];
  return {
    category: 'headline',
    title,
    blocks: [...paragraphs, ...outlook, ...desk.returnsTable(funds)],
    funds,
  };
};
