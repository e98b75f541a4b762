import { MAX_FEE_PERCENT } from '@hecang/domain/market-import/fund-settings.rules';
import { fractionOf, type Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import type { CellParser } from '../sheet/column';
import { FileFault } from '../sheet/file-fault';

const PLAIN = /^-?(\d{1,20}(\.\d{0,24})?|\.\d{1,24})(e[-+]?\d{1,2})?$/i;
const MAYBE_THOUSANDS = /^-?[1-9]\d{0,2}\.\d{3}$/;
const WITH_POINT = /^-?(\d*|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d*)?$/;
const WITH_COMMA = /^-?(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d*)?$/;
/** What a binary float adds to a decimal, as in 1.1230000000000002. */
const FLOAT_NOISE = '0.000001';

function bare(text: string): string {
  const figure = text.normalize('NFKC').replace(/^[+¥]|[元%]$/g, '');
  return figure.trim().replace(/^[−–](.*)$|^\((.*)\)$/, '-$1$2');
}

function decimalMarkShownBy(text: string): '.' | ',' | undefined {
  const [point, comma] = [WITH_POINT, WITH_COMMA].map((pattern) => pattern.test(bare(text)));
  if (point === comma) return undefined;
  return point ? '.' : ',';
}

export const numberCell: CellParser<Big> = (written, column) => {
  const text = bare(written);
  if (PLAIN.test(text) && !MAYBE_THOUSANDS.test(text)) return Big(text);
  if (!WITH_POINT.test(text) && !WITH_COMMA.test(text)) throw new FileFault('不是数字');
  const mark = decimalMarkShownBy(text) ?? column.convention(decimalMarkShownBy);
  // One stray 1,13 must not turn a column of NAVs such as 1.132 into thousands.
  if (mark === ',' ? MAYBE_THOUSANDS.test(text) : !mark && text.includes(',')) {
    throw new FileFault('分不清是小数点还是千位分隔符，请统一写作 1234.5');
  }
  const plain = text.replace(mark === ',' ? /[^\d,-]/g : /[^\d.-]/g, '').replace(',', '.');
  if (!PLAIN.test(plain)) throw new FileFault('不是数字');
  return Big(plain);
};

function withPlaces(value: Big, places: number): Decimal {
  const rounded = value.round(places);
  if (rounded.minus(value).abs().gt(FLOAT_NOISE)) throw new FileFault(`最多保留 ${places} 位小数`);
  return rounded.toFixed(places);
}

/** Answers with the text that PostgreSQL gives for the column, so that values compare as strings. */
function fixedCell(digits: number, places: number, sign: 'positive' | 'any'): CellParser<Decimal> {
  const asStored = new RegExp(`^(?=.*[1-9])(0|[1-9]\\d{0,${digits - 1}})\\.\\d{${places}}$`);
  return (text, column) => {
    if (asStored.test(text)) return text;
    if (/[%％]/.test(text)) throw new FileFault('不应是百分数');
    const value = Big(withPlaces(numberCell(text, column), places));
    if (sign === 'positive' && value.lte(0)) throw new FileFault('须大于 0');
    if (value.abs().gte(10 ** digits)) throw new FileFault('数值过大');
    return value.toFixed(places);
  };
}

export const navCell = fixedCell(6, 4, 'positive');
export const accumulatedNavCell = fixedCell(6, 4, 'any');
export const incomeCell = fixedCell(4, 4, 'any');
export const closeCell = fixedCell(9, 2, 'positive');

/** Yuan, or 万 or 亿 where the cell or its header says so. */
export const moneyCell: CellParser<Decimal> = (text, column) => {
  const unit = /[万亿元]/.exec(text)?.[0] ?? /[万亿]/.exec(column.title)?.[0];
  const scale = { 万: 1e4, 亿: 1e8 }[unit ?? ''] ?? 1;
  const value = numberCell(text.replace(/[万亿]/, ''), column).times(scale);
  if (value.lt(0) || value.gte(1e15)) throw new FileFault('不是有效的金额');
  return withPlaces(value, 2);
};

export function daysCell(least: number, most: number): CellParser<number> {
  return (text, column) => {
    const days = numberCell(text.replace(/^T\+|[天日]$/i, ''), column).toNumber();
    if (Number.isInteger(days) && days >= least && days <= most) return days;
    throw new FileFault(`须是 ${least} 到 ${most} 的整数`);
  };
}

/**
 * A percentage, as a fraction. With no sign in the cell or its header, a figure under
 * `doubtfulBelow` is more likely a fraction already, and is refused rather than guessed at.
 */
function percentCell(least: number, most: number, doubtfulBelow = 0): CellParser<Decimal> {
  return (text, column) => {
    const percent = numberCell(text, column).round(8);
    const isStated = /[%％]|pct/i.test(text + column.title);
    if (!isStated && percent.gt(0) && percent.lt(doubtfulBelow)) {
      throw new FileFault('分不清是百分数还是小数，请带上百分号，如 1.5%');
    }
    if (percent.lt(least) || percent.gt(most))
      throw new FileFault(`须在 ${least}% 到 ${most}% 之间`);
    return fractionOf(percent);
  };
}

export const feeCell = percentCell(0, MAX_FEE_PERCENT, 0.05);
export const yieldCell = percentCell(-100, 100, 0.1);
export const weightCell = percentCell(0, 100);
