import { isDeepStrictEqual } from 'node:util';
import {
  FUND_STATUS_NAMES,
  FUND_TYPE_NAMES,
  ladderText,
  percentOf,
} from '@hecang/domain/market-import/fund-settings.rules';
import type { FundRecord } from './fund.queries';

type Details = Required<Omit<FundRecord, 'code' | 'isPriced'>>;
type Wording = {
  [Key in keyof Details]: [label: string, show?: (value: NonNullable<Details[Key]>) => string];
};

const percent = (rate: string): string => `${percentOf(rate)}%`;

const WORDING: Wording = {
  name: ['名称'],
  type: ['类型', (type) => FUND_TYPE_NAMES[type]],
  category: ['分类'],
  company: ['基金公司'],
  managers: ['基金经理', (names) => names.join('、') || '--'],
  riskLevel: ['风险等级'],
  standardFeeRate: ['标准申购费率', percent],
  discountExcluded: ['不参与折扣', (excluded) => (excluded ? '是' : '否')],
  currency: ['币种'],
  status: ['状态', (status) => FUND_STATUS_NAMES[status]],
  confirmLag: ['确认日', (lag) => `T+${lag}`],
  minAmount: ['起购金额'],
  dailyCap: ['单日限额'],
  holdingDays: ['最短持有天数'],
  redemptionLadder: ['赎回费率', ladderText],
  managementFeeRate: ['管理费率', percent],
  custodyFeeRate: ['托管费率', percent],
  salesServiceFeeRate: ['销售服务费率', percent],
  size: ['规模'],
  inceptionDate: ['成立日期'],
  trackedIndexCode: ['跟踪指数'],
};
const KEYS = Object.keys(WORDING) as (keyof Details)[];

function phrase<Key extends keyof Details>(fund: Partial<Details>, key: Key): string {
  const [label, show = String] = WORDING[key];
  const value = fund[key];
  return `${label} ${value === null || value === undefined ? '--' : show(value)}`;
}

/** The details that differ, in words, or undefined when none does. */
export function describeFundChange(
  before: FundRecord,
  after: FundRecord,
): { before: string; after: string } | undefined {
  const keys = KEYS.filter((key) => !isDeepStrictEqual(before[key], after[key]));
  const describe = (fund: FundRecord): string => keys.map((key) => phrase(fund, key)).join('，');
  return keys.length > 0 ? { before: describe(before), after: describe(after) } : undefined;
}
