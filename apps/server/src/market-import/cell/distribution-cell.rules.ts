import type { Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import type { CellParser } from '../sheet/column';
import { FileFault } from '../sheet/file-fault';
import type { Row } from '../sheet/row';
import { numberCell } from './number-cell.rules';

const DIVIDEND = /每?(10|十)?份?(?:基金份额)?(?:派|分红)[^\d.]{0,8}(\d{1,6}(?:\.\d{1,12})?)元?/;
const SPLIT =
  /每?(10|十)?份?(?:基金份额)?(?:折算|分拆|拆分)[^\d.]{0,4}(?:1:)?(\d{1,6}(?:\.\d{1,12})?)份?/;
const MAX_PER_UNIT = 10_000;

type Distribution = [cashPerUnit?: Decimal, splitRatio?: Decimal];

function perUnitCell(units: number): CellParser<Decimal> {
  return (text, column) => {
    const value = numberCell(text.replace(/^1[:：]/, ''), column).div(units);
    if (value.lt(0) || value.gt(MAX_PER_UNIT) || text.includes('%')) {
      throw new FileFault('不是有效的分红金额或拆分比例');
    }
    return value.round(12).toFixed();
  };
}

/** 每份派现金0.0190元, 每10份派0.5元, 每份基金份额折算1.4641份, or a bare dividend per unit. */
const sentenceCell: CellParser<Distribution> = (written, column) => {
  const text = written.normalize('NFKC').replace(/\s/g, '');
  if (!/[派分折]/.test(text))
    return [perUnitCell(/10|十/.test(column.title) ? 10 : 1)(text, column)];
  const [cash, ratio] = [DIVIDEND, SPLIT].map((pattern) => {
    const [, perTen, figure] = pattern.exec(text) ?? [];
    const units = perTen ? 10 : 1;
    return figure && Big(figure).div(units).toFixed();
  });
  const hasUnreadFigure = /\d/.test(text.replace(DIVIDEND, '').replace(SPLIT, ''));
  if (hasUnreadFigure || (!cash && !ratio)) {
    throw new FileFault('无法识别，请写作“每份派现金0.05元”或“每份基金份额折算1.5份”');
  }
  return [cash, ratio];
};

const [perUnit, perTenUnits] = [perUnitCell(1), perUnitCell(10)];

/** Undefined when the row pays nothing and splits nothing. */
export function readDistribution(row: Row): Distribution | undefined {
  const said = row.read('distributionText', sentenceCell);
  const cash =
    row.read('cashPerUnit', perUnit) ?? row.read('cashPerTenUnits', perTenUnits) ?? said?.[0];
  const ratio = row.read('splitRatio', perUnit) ?? said?.[1];
  const paid = cash === '0' ? undefined : cash;
  const split = ratio === '0' || ratio === '1' ? undefined : ratio;
  return paid || split ? [paid, split] : undefined;
}
