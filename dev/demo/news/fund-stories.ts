import { topStocksOf } from '../market/fund-files';
import { THEMES } from '../market/themes';
import { dayOf, moved, namesOf, type Writer } from './desk';
import { comment } from './market-stories';

/** A heading, and what the manager went on to say. */
const CREEDS = [
  [
    '好公司也要有好价格',
    '再好的生意，买贵了也要用很多年去消化。我宁可错过，也不在估值最热的时候加仓。',
  ],
  ['把回撤放在收益前面', '持有人拿得住，收益才是他们的。所以我先问最坏会亏多少，再问能赚多少。'],
  ['少做判断，多做研究', '明天涨跌我不知道，但一家公司三年后的产能和客户，是可以一点点弄清楚的。'],
  ['在无人问津处找机会', '便宜往往伴随着坏消息。要分清哪些困难是暂时的，哪些是永久的。'],
  ['现金流不会说谎', '利润可以调节，收到的现金很难。我看报表，总是从现金流量表看起。'],
  ['陪企业走过一个周期', '换手率低不是目的，是结果。看懂的公司不多，看懂了就不该轻易下车。'],
  ['承认自己会看错', '单一行业不超过三成，是我给自己定的纪律。分散不是没有观点，是给错误留余地。'],
] as const;

export const managerInterview: Writer = (desk) => {
  const fund = desk.oneFund(({ theme }) => theme);
  const manager = desk.dice.pick(fund.managers);
  const [creed, quote] = desk.dice.pick(CREEDS);
  return {
    category: 'fund',
    title: `${desk.dice.pick(['对话', '专访', ''])}${fund.company}${manager}：${creed}`,
    blocks: [
      `${manager}管理的${fund.name}近一年${moved(desk.change(fund, 365))}，最新规模${(fund.size / 1e8).toFixed(2)}亿元。谈到投资方法，${manager}的回答是“${creed}”。`,
      `<blockquote>${quote}</blockquote>`,
      '<h2>组合里有什么</h2>',
      `最新定期报告显示，该基金的前三大重仓股为${namesOf(topStocksOf(fund).slice(0, 3))}。`,
      '<h2>如何看后市</h2>',
      comment(desk, manager),
    ],
    funds: [fund],
  };
};

export const fundReview: Writer = (desk) => {
  const fund = desk.oneFund(({ type }) => type !== 'money');
  const peers = desk.someFunds(
    4,
    (other) => other.category === fund.category && other.seed !== fund.seed,
  );
  const year = moved(desk.change(fund, 365));
  return {
    category: 'fund',
    title: desk.dice.pick([
      `${fund.name}近一年${year}，同类表现如何？`,
      `基金体检：${fund.name}的收益、费率与持仓`,
      `一周${moved(desk.change(fund, 7))}，${fund.name}的成绩单`,
    ]),
    blocks: [
      `${fund.name}（${fund.code}）由${fund.managers.join('、')}管理，风险等级为${fund.riskLevel}。截至${dayOf(desk.close)}，近一周${moved(desk.change(fund, 7))}，近一年${year}。`,
      `费用方面，管理费每年${fund.fees.management}%，托管费每年${fund.fees.custody}%，均已从每日净值中扣除。持仓以${namesOf(topStocksOf(fund).slice(0, 3)) || (fund.trackedIndex ? '指数成分股' : '各类债券')}为主。`,
      ...desk.returnsTable([fund, ...peers]),
    ],
    funds: [fund, ...peers],
  };
};

export const moneyReview: Writer = (desk) => {
  const fund = desk.oneFund(({ type }) => type === 'money');
  const income = desk.market.incomePer10k(fund, desk.close).toFixed(4);
  return {
    category: 'fund',
    title: `闲钱放哪里？${fund.name}万份收益${income}元`,
    blocks: [
      `${dayOf(desk.close)}，${fund.name}的每万份收益为${income}元，也就是持有一万元当天得到的收益。`,
      '货币基金主要投资存款、同业存单和短期债券，收益随市场利率变化，月末和长假前往往略高。它的风险较低，但不等同于银行存款。',
    ],
    funds: [fund, ...desk.someFunds(3, (other) => other.type === 'money' && other !== fund)],
  };
};

export const companyNews: Writer = (desk) => {
  const { dice } = desk;
  const theme = dice.pick(Object.values(THEMES));
  const stock = dice.pick(theme.stocks);
  const [amount, share] = [dice.between(1, 30).toFixed(1), dice.whole(5, 45)];
  const [headline, detail] = dice.pick([
    [`签下${amount}亿元长期合同`, `合同金额约占上年营业收入的${share}%，将在三年内分期履行`],
    [`拟回购不超过${amount}亿元股份`, '回购资金来自自有资金，所回购的股份将全部注销'],
    [`预计净利润同比增长${share}%`, '增长主要来自主营业务收入上升和费用率下降'],
    [`预计净利润同比下降${share}%`, '下降的主要原因是市场竞争加剧，以及计提了资产减值准备'],
    [`计划投资${amount}亿元拓展主业`, `项目建设期约${dice.whole(12, 30)}个月，尚需股东会审议`],
    [`将分红比例提高至${share + 30}%`, '未来三年，在现金流允许的前提下每年至少分红一次'],
    [`接待${share + 10}家机构调研`, '管理层介绍了经营情况，并表示全年目标没有调整'],
  ]);
  const funds = desk
    .someFunds(8, (fund) => fund.theme === theme)
    .filter((fund) => topStocksOf(fund).includes(stock));
  const holders =
    funds.length > 0
      ? [`最新定期报告显示，${namesOf(funds.slice(0, 3))}的前十大重仓股中有${stock.name}。`]
      : [];
  return {
    category: 'company',
    title: stock.name + headline,
    blocks: [
      `${stock.name}（${stock.code}）发布公告，公司${headline}。${detail}。`,
      ...holders,
      `对于${theme.name}板块，${comment(desk)}`,
    ],
    funds,
  };
};
