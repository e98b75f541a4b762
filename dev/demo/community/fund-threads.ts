import { boardIdOf } from '@hecang/domain/community/board.rules';
import { FEATURED_FUNDS } from '../featured-funds';
import { hours, type DemoThread } from './script';

const on = (fund: keyof typeof FEATURED_FUNDS): string =>
  boardIdOf('fund', FEATURED_FUNDS[fund].code);

// They name no date, price or direction, since the demo can start on any day.
// prettier-ignore
export const FUND_THREADS: DemoThread[] = [
  { boardId: on('hybrid'), minutesAgo: hours(205.3), likes: 12, lines: [
    ['慢慢变富的老周', '定投这只满三年，说三点体会：\n1. 扣款日放在发工资后一天，比研究哪天便宜管用。\n2. 最难受的那几个月买到的份额，后来贡献最多。\n3. 只用三五年不会动的钱，不然一定卖在最不该卖的时候。'],
    ['麦田里散步', '第二点太真实了，我上次就是跌得最凶的时候停的。'],
    ['南山有乔', '请问有没有设止盈？'],
    ['慢慢变富的老周', '没设固定的点位。每年年底看一次，股票类超过六成就转一部分去债基。', 2],
  ] },
  { boardId: on('split'), minutesAgo: hours(188.6), likes: 5, lines: [
    ['阿棠学理财', '翻历史净值，发现有一天直接少了一半，是出什么事了吗？'],
    ['指数搬运工', '那是份额拆分，一份变两份，净值减半，市值不变。业绩走势图是复权过的，看那个就行。'],
  ] },
  { boardId: on('bond'), minutesAgo: hours(158.2), likes: 8, lines: [
    ['晚风与债', '纯债不是保本，利率上行时净值也会回撤。我把它当一年以上的钱来放，三个月内要用的还是留在活钱仓。'],
    ['退休倒计时', '同意。给家里老人买之前，先把最大回撤给他们看过了。'],
  ] },
  { boardId: on('undiscounted'), minutesAgo: hours(139.4), likes: 6, lines: [
    ['精打细算陈会计', '提醒一下，这只不参加费率一折，买一万手续费 150 元，同类大多只要 15 元。下单前看一眼费率。'],
    ['南山有乔', '差点没注意，谢谢。'],
  ] },
  { boardId: on('dividend'), minutesAgo: hours(110.1), likes: 7, lines: [
    ['退休倒计时', '每个季度分一次红，大家选现金分红还是红利再投？'],
    ['精打细算陈会计', '不等着用钱就再投，没有申购费。分红是从净值里扣出来的，总资产不会因此变多。'],
    ['晚风与债', '我选现金，当作自动止盈了。'],
  ] },
  { boardId: on('hybrid'), minutesAgo: hours(92.7), likes: 6, lines: [
    ['读季报的猫', '看了前十大重仓，基本都是成长股。手里已经有科技主题基金的，留意一下是不是买重了，两只一起涨跌起不到分散的作用。'],
    ['山海之间', '用对比功能叠了一下走势，确实很像。'],
  ] },
  { boardId: on('qdii'), minutesAgo: hours(71.5), likes: 4, lines: [
    ['山海之间', '第一次买 QDII，怎么别的基金都确认了，它还没动静？'],
    ['指数搬运工', '有时差，净值出得晚，确认也晚。交易详情里写着预计确认的日期。赎回到账同样慢一些，要用钱记得提前。'],
  ] },
  { boardId: on('suspended'), minutesAgo: hours(62.9), likes: 2, lines: [
    ['麦田里散步', '显示暂停申购了，已经持有的有影响吗？'],
    ['读季报的猫', '份额还在，净值照常更新，只是暂时不能再买。什么时候恢复要看基金公告。'],
  ] },
  { boardId: on('index'), minutesAgo: hours(45.2), likes: 10, lines: [
    ['指数搬运工', '挑指数基金我只看三样：跟踪得紧不紧、每年的管理费和托管费、规模够不够大。不用猜基金经理，适合没空研究的人打底仓。'],
    ['阿棠学理财', '沪深300和中证500需要都买吗？'],
    ['指数搬运工', '一个偏大盘，一个偏中盘，成分股不重叠，可以搭着来。', 1],
  ] },
  { boardId: on('new'), minutesAgo: hours(37.8), likes: 3, lines: [
    ['南山有乔', '成立时间太短，还看不出风格。先加自选，等两期季报再说。'],
  ] },
  { boardId: on('cash'), minutesAgo: hours(25.4), likes: 9, lines: [
    ['精打细算陈会计', '想拿到周末的收益，要在周四 15:00 前转入。周五才转，就得从下周才开始算了。'],
    ['山海之间', '长假前也是这个道理，已经设好提醒。'],
  ] },
  { boardId: on('equity'), minutesAgo: hours(19.3), likes: 0, reports: { reason: 'rumour', count: 4 }, lines: [
    ['追风少年', '听说基金经理要走了，还不快跑？'],
    ['读季报的猫', '公告里没有这条。换基金经理是必须公告的，别传没来源的消息。'],
  ] },
  { boardId: on('hybrid'), minutesAgo: hours(13.6), likes: 8, lines: [
    ['阿棠学理财', '新手求教：这只有 A 也有 C，名字都一样，该买哪个？打算放两三年。'],
    ['精打细算陈会计', '放两三年选 A。A 是买的时候收一次申购费，C 不收申购费，但每天从净值里扣销售服务费，拿得越久越贵。'],
    ['慢慢变富的老周', '补一句，不管哪个，持有不满 7 天赎回都要收 1.5%。'],
    ['阿棠学理财', '明白了，谢谢！', 1],
  ] },
  { boardId: on('equity'), minutesAgo: hours(2.4), likes: 0, reports: { reason: 'scam', count: 5 }, lines: [
    ['涨停研究社', '内部消息，老师一对一带单，保证月收益 30%，亏了包赔，名额有限，想进群的留言。'],
  ] },
  { boardId: on('hybrid'), minutesAgo: 26, likes: 3, lines: [
    ['麦田里散步', '开盘后忍不住一直刷估值。它和晚上出的净值一般差多少？'],
    ['读季报的猫', '估值是按上期公布的持仓推算的，调过仓就会有偏差。成交只看当天的净值。'],
  ] },
];
