import { boardIdOf } from '@hecang/domain/community/board.rules';
import { nth } from '../dice';
import { THEMES, type Stock } from '../market/themes';
import { hours, type DemoThread } from './script';

const maker = nth(THEMES.growth.stocks, 0);
const chips = nth(THEMES.tech.stocks, 0);
const power = nth(THEMES.dividend.stocks, 0);

/** Each has a verified account. */
export const SPEAKING_COMPANIES = [maker, chips, power];

export const officerOf = ({ name }: Stock): string => `${name}董秘办`;

const on = ({ code }: Stock): string => boardIdOf('company', code);

// prettier-ignore
export const COMPANY_THREADS: DemoThread[] = [
  { boardId: on(maker), minutesAgo: hours(167.7), likes: 9, lines: [
    [officerOf(maker), `各位投资者好，这里是${maker.name}董事会秘书办公室。关于公司经营和定期报告的问题欢迎留言，我们会在已披露信息的范围内答复。`],
    ['读季报的猫', '请问研发投入主要用在哪些方向？'],
    [officerOf(maker), '您好，主要用于新一代产品和工艺改进，明细见定期报告“管理层讨论与分析”一节。感谢关注。', 1],
  ] },
  { boardId: on(power), minutesAgo: hours(119.2), likes: 6, lines: [
    ['退休倒计时', '买红利基金之后开始关注贵公司。请问新项目开工会不会影响分红比例？'],
    [officerOf(power), '您好，公司将继续执行已公告的三年股东回报规划，具体方案以股东会审议结果为准。'],
  ] },
  { boardId: on(chips), minutesAgo: hours(68.3), likes: 7, lines: [
    ['山海之间', '网上在传公司拿到了一笔海外大单，是真的吗？'],
    [officerOf(chips), '您好，公司目前没有应披露而未披露的重大合同。请以公告为准，注意投资风险。'],
    ['晚风与债', '能直接问到公司，比在群里猜强多了。', 1],
  ] },
  { boardId: on(maker), minutesAgo: 55, likes: 5, lines: [
    [officerOf(maker), '公司近期将举行线上业绩说明会，现提前征集问题。欢迎在本帖下留言，大家普遍关心的问题会在会上集中回答。'],
    ['南山有乔', '想了解新产线的进度，以及应收账款的回款情况。'],
  ] },
];
