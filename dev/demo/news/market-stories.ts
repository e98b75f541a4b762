import { words } from '../dice';
import { BRANDS } from '../market/companies';
import { INDICES, type InventedIndex } from '../market/indices';
import type { Motion } from '../market/motion';
import { STOCK_MARKET, THEMES, type Theme } from '../market/themes';
import { dayOf, moved, namesOf, percent, signed, table, type Desk, type Writer } from './desk';

const OUTLOOKS = words(`
  盈利修复仍是主线 震荡中宜均衡配置 估值已回到合理区间 短期波动不改中期趋势 耐心等待基本面验证
  更看重现金流与分红 结构性机会多于整体行情 不必急于追高 分化之后看业绩兑现`);
const DRIVERS = words(
  '订单回暖 库存去化 成本回落 海外需求变化 新品周期 产能出清 价格企稳 资本开支节奏',
);
const RISKS = words('需求恢复慢于预期 海外利率反复 行业竞争加剧 交易过于拥挤 原材料价格波动');

const sectorOf = ({ factor }: Theme): { motion: Motion } => ({
  motion: { yearlyDrift: 0.05, factors: [STOCK_MARKET, factor] },
});

export const comment = ({ dice }: Desk, speaker = `${dice.pick(BRANDS)}基金`): string =>
  `${speaker}认为，${dice.pick(OUTLOOKS)}。接下来值得跟踪的是${dice.some(DRIVERS, 2).join('和')}，主要风险在于${dice.pick(RISKS)}。`;

export const closingReport: Writer = (desk) => {
  const { shanghai, shenzhen, chiNext, csi300, star50 } = INDICES;
  const points = (index: InventedIndex): string =>
    desk.market.indexLevel(index, desk.close).toFixed(2);
  const today = (index: InventedIndex): string => index.name + moved(desk.change(index, 1));
  const themes = Object.values(THEMES).sort(
    (a, b) => desk.change(sectorOf(b), 1) - desk.change(sectorOf(a), 1),
  );
  const rows = [shanghai, shenzhen, chiNext, csi300, star50].map((index) => [
    index.name,
    points(index),
    signed(desk.change(index, 1)),
  ]);
  return {
    category: 'headline',
    title: `${dayOf(desk.close)}收评：${today(shanghai)}，${namesOf(themes.slice(0, 2))}板块居前`,
    blocks: [
      `${dayOf(desk.close)}收盘，${today(shanghai)}，报${points(shanghai)}点；${today(shenzhen)}，${today(chiNext)}。`,
      table(['指数', '收盘', '涨跌幅'], rows),
      `板块方面，${namesOf(themes.slice(0, 3))}表现居前，${namesOf(themes.slice(-2))}相对落后。`,
      comment(desk),
    ],
    funds: desk.someFunds(3, (fund) => fund.trackedIndex === csi300),
  };
};

export const sectorReview: Writer = (desk) => {
  const { dice } = desk;
  const theme = dice.pick(Object.values(THEMES));
  const [period, days] = dice.pick([
    ['近一周', 7],
    ['近两周', 14],
    ['近30天', 30],
  ] as const);
  const change = desk.change(sectorOf(theme), days);
  const angle =
    change < 0
      ? '调整到位了吗 资金为何犹豫 机构怎么看 估值回到什么位置'
      : '行情能否延续 谁在买入 哪些基金跟上了 估值贵不贵';
  const funds = desk.someFunds(5, (fund) => fund.theme === theme);
  return {
    category: 'market',
    title: `${theme.name}板块${period}${moved(change)}，${dice.pick(words(angle))}？`,
    blocks: [
      `截至${dayOf(desk.close)}，${theme.name}板块${period}累计${moved(change)}，同期沪深300${moved(desk.change(INDICES.csi300, days))}。${namesOf(dice.some(theme.stocks, 3))}成交活跃。`,
      comment(desk),
      ...desk.returnsTable(funds),
      '行业主题基金持仓集中，净值波动通常大于宽基指数，买入前应确认它与自己的风险承受能力相匹配。',
    ],
    funds,
  };
};

export const indexReview: Writer = (desk) => {
  const index = desk.dice.pick(Object.values(INDICES));
  const [period, days] = desk.dice.pick([
    ['单日', 1],
    ['一周', 7],
    ['30天', 30],
    ['一年', 365],
  ] as const);
  const overseas = index.region === 'overseas';
  const funds = desk.someFunds(5, (fund) => fund.trackedIndex === index);
  return {
    category: overseas ? 'global' : 'market',
    title: `${index.name}${period}${moved(desk.change(index, days))}，机构称${desk.dice.pick(OUTLOOKS)}`,
    blocks: [
      `${dayOf(desk.close)}，${index.name}收于${desk.market.indexLevel(index, desk.close).toFixed(2)}点，当日${moved(desk.change(index, 1))}，近一周${moved(desk.change(index, 7))}，近一年${moved(desk.change(index, 365))}。`,
      comment(desk),
      ...desk.returnsTable(funds),
      overseas
        ? '投资境外市场的基金还会受到汇率影响，外汇额度紧张时可能限制单日申购金额。'
        : '跟踪同一指数的基金走势相近，挑选时可以比较费率、规模和跟踪误差。',
    ],
    funds,
  };
};

export const bondReview: Writer = (desk) => {
  const { dice } = desk;
  const funds = desk.someFunds(6, (fund) => fund.riskLevel === 'R2');
  const best = Math.max(...funds.map((fund) => desk.change(fund, 365)));
  const view = dice.pick(
    words(
      '票息策略仍占优 短端更为稳妥 久期不宜过长 信用利差处于低位 资金面保持平稳 长端波动有所加大',
    ),
  );
  return {
    category: 'market',
    title: `债市观察：${view}，有纯债基金一年回报${percent(best)}`,
    blocks: [
      `${dice.pick(BRANDS)}基金固定收益部在最新周报中表示，${view}，组合将以中高等级信用债为底仓，并保留一定的流动性。`,
      ...desk.returnsTable(funds),
      '债券基金不保本。市场利率上行时债券价格下跌，久期越长，净值回撤越明显。',
    ],
    funds,
  };
};

export const houseView: Writer = (desk) => {
  const { dice } = desk;
  const { company } = desk.oneFund(() => true);
  const themes = dice.some(Object.values(THEMES), 2);
  const outlook = dice.pick(OUTLOOKS);
  const occasion = dice.pick(words('最新策略 投资策略会 月度展望 致持有人的信 调研纪要'));
  return {
    category: 'headline',
    title: dice.pick([
      `${company}${occasion}：${outlook}，关注${namesOf(themes)}`,
      `${namesOf(themes)}获机构密集调研，${company}称${outlook}`,
      `后市怎么走？${company}：${outlook}`,
    ]),
    blocks: [
      `沪深300近30天${moved(desk.change(INDICES.csi300, 30))}。${company}在${occasion}中表示，${outlook}，现阶段相对看好${namesOf(themes)}两个方向。`,
      ...themes.flatMap((theme) => [
        `<h2>${theme.name}：看${dice.pick(DRIVERS)}</h2>`,
        `板块近一年${moved(desk.change(sectorOf(theme), 365))}。研究团队近期走访了${namesOf(dice.some(theme.stocks, 2))}等公司，认为经营状况${dice.pick(words('好于市场预期 正在逐季改善 总体平稳'))}，但需留意${dice.pick(RISKS)}。`,
      ]),
    ],
    funds: desk.someFunds(3, (fund) => fund.company === company && fund.theme),
  };
};
