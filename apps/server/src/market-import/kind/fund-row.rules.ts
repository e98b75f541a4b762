import {
  MAX_CONFIRM_LAG,
  MAX_HOLDING_DAYS,
} from '@hecang/domain/market-import/fund-settings.rules';
import { dateCell } from '../cell/date-cell.rules';
import {
  companyCell,
  currencyCell,
  ladderCell,
  managersCell,
  riskCell,
  statusCell,
  yesNoCell,
} from '../cell/fund-cell.rules';
import { daysCell, feeCell, moneyCell } from '../cell/number-cell.rules';
import { indexCodeCell, textCell } from '../cell/text-cell.rules';
import { quoted } from '../sheet/file-fault';
import type { Row } from '../sheet/row';
import { cautiousRiskLevel, currencyNamedIn, typeOf, usualConfirmLag } from './fund-defaults.rules';
import type { FundRecord } from './fund.queries';

const DEFAULT_MIN_AMOUNT = '10.00';
const lagCell = daysCell(1, MAX_CONFIRM_LAG);
const holdingCell = daysCell(0, MAX_HOLDING_DAYS);

/** A money fund is priced another way, and a private one must stay hidden. */
const isSetApart = (type: FundRecord['type']): boolean => type === 'money' || type === 'private';

/** Only what the row states, so that an absent column or an empty cell blanks nothing. */
function statedDetails(row: Row): Partial<FundRecord> {
  const typeText = row.read('type', textCell);
  const details: Partial<FundRecord> = {
    category: row.read('category', textCell) ?? (typeText?.includes('-') ? typeText : undefined),
    company: row.read('company', companyCell),
    managers: row.read('managers', managersCell),
    riskLevel: row.read('riskLevel', riskCell),
    standardFeeRate: row.read('standardFeeRate', feeCell),
    discountExcluded: row.read('discountExcluded', yesNoCell),
    status: row.read('status', statusCell),
    confirmLag: row.read('confirmLag', lagCell),
    minAmount: row.read('minAmount', moneyCell),
    dailyCap: row.read('dailyCap', moneyCell),
    holdingDays: row.read('holdingDays', holdingCell),
    redemptionLadder: row.read('redemptionLadder', ladderCell),
    managementFeeRate: row.read('managementFeeRate', feeCell),
    custodyFeeRate: row.read('custodyFeeRate', feeCell),
    salesServiceFeeRate: row.read('salesServiceFeeRate', feeCell),
    size: row.read('size', moneyCell),
    inceptionDate: row.read('inceptionDate', dateCell),
    trackedIndexCode: row.read('trackedIndexCode', indexCodeCell),
  };
  return Object.fromEntries(Object.entries(details).filter(([, value]) => value !== undefined));
}

/** The fund as the row leaves it, or the reason why the row is skipped. */
export function fundAfter(row: Row, code: string, stored?: FundRecord): FundRecord | string {
  const name = row.read('name', textCell) ?? stored?.name;
  const category = row.read('category', textCell);
  const typeText = row.read('type', textCell) ?? stored?.type ?? category;
  if (!name || !typeText) return '新基金须有名称和类型';
  const type = typeOf(typeText, name);
  if (!type) return `不销售${quoted(typeText)}类基金`;
  const currency = row.read('currency', currencyCell) ?? stored?.currency ?? currencyNamedIn(name);
  if (currency === 'other') return '不销售人民币和美元以外的份额';
  if (stored?.isPriced && stored.type !== type && [stored.type, type].some(isSetApart)) {
    return '已有净值或收益的基金，不能改入或改出货币型和私募';
  }
  const description = `${name} ${typeText} ${category ?? ''}`;
  const base = stored ?? {
    code,
    managers: [],
    riskLevel: cautiousRiskLevel(type, description),
    confirmLag: usualConfirmLag(type, description),
    minAmount: DEFAULT_MIN_AMOUNT,
    discountExcluded: false,
    status: 'open' as const,
  };
  return { ...base, ...statedDetails(row), name, type, currency };
}
