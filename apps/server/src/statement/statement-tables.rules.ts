import type { OrderKind } from '@hecang/domain/order/order.schema';
import { fromFen, fromScaledNav, type Fen } from '../insight/fen';
import { assetsAt, holdingProfits, type Ends } from '../insight/profit.rules';
import type { FundLine, MoneyLine } from './statement.queries';
import { summarise } from './statement.rules';
import { figure, type Cell, type Table } from './table';

const FUND_EVENTS = {
  buy: '买入',
  sell: '卖出',
  dividend: '分红',
  split: '份额折算',
  income: '收益结转',
};

const TRADE_EVENTS: Partial<Record<OrderKind, Partial<typeof FUND_EVENTS>>> = {
  convert: { buy: '转换转入', sell: '转换转出' },
  plan: { buy: '定投' },
};

const MONEY_EVENTS: Record<MoneyLine['kind'], string> = {
  cardDebit: '从银行卡转入',
  cardCredit: '转出到银行卡',
  cashIncome: '活钱仓收益',
  depositOpened: '买入理财',
  depositMatured: '理财到期本金',
  depositInterest: '理财到期收益',
};

const hundredths = (value: Fen): Cell => figure(fromFen(value));

/** In a cell of its own, Excel would strip the code of its leading zeros. */
const fundLabel = (
  { name, code }: Pick<FundLine, 'name' | 'code'>,
  portfolioId: string | null,
): string => `${name}（${code}${portfolioId ? '，组合内' : ''}）`;

export function summaryTable(realName: string, ends: Ends): Table {
  const summary = summarise(ends);
  return {
    title: '禾仓基金对账单',
    columns: { 项目: 28, 内容: 28 },
    rows: [
      ['客户姓名', realName],
      ['对账期间', `${summary.from} 至 ${summary.to}`],
      ['币种', '人民币（元）'],
      ['期初资产', figure(summary.openingValue)],
      [MONEY_EVENTS.cardDebit, figure(summary.putIn)],
      [MONEY_EVENTS.cardCredit, figure(summary.takenOut)],
      ['期间收益（已扣手续费）', figure(summary.profit)],
      ['期末资产', figure(summary.closingValue)],
    ],
  };
}

export function holdingsTable({ opening, closing }: Ends): Table {
  const funds = holdingProfits({ opening, closing }).map(
    ({ history, units, nav, value, profit }) => [
      fundLabel(history.fund, history.holding.portfolioId),
      hundredths(units),
      nav === null ? null : figure(fromScaledNav(nav)),
      hundredths(value),
      hundredths(profit),
    ],
  );
  const income =
    closing.cashIncome + closing.depositInterest - opening.cashIncome - opening.depositInterest;
  const assets = assetsAt(closing);
  return {
    title: '期末持仓',
    columns: { 产品: 48, 期末份额: 18, 单位净值: 12, 期末市值: 18, 期间收益: 18 },
    rows: [
      ...funds,
      [
        '活钱仓、理财及在途资金',
        null,
        null,
        hundredths(assets - closing.fundValue),
        hundredths(income),
      ],
      ['合计', null, null, hundredths(assets), hundredths(closing.profit - opening.profit)],
    ],
  };
}

export const fundLinesTable = (lines: readonly FundLine[]): Table => ({
  title: '基金交易明细',
  columns: {
    日期: 12,
    业务: 12,
    基金: 48,
    份额变动: 18,
    成交净值: 12,
    收付金额: 18,
    手续费: 12,
    订单号: 14,
  },
  rows: lines.map((line) => [
    line.date,
    (line.orderKind && TRADE_EVENTS[line.orderKind]?.[line.kind]) ?? FUND_EVENTS[line.kind],
    fundLabel(line, line.portfolioId),
    ...[line.units, line.nav, line.cashFlow, line.fee].map(figure),
    line.orderId,
  ]),
});

export const moneyLinesTable = (lines: readonly MoneyLine[]): Table => ({
  title: '资金明细',
  columns: { 日期: 12, 业务: 16, 金额: 18, 产品: 36 },
  rows: lines.map(({ date, kind, amount, memo }) => [
    date,
    MONEY_EVENTS[kind],
    figure(amount),
    memo,
  ]),
});
