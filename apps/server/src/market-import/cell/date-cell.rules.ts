import { addDays, dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { z } from 'zod';
import type { CellParser, Column } from '../sheet/column';
import { FileFault } from '../sheet/file-fault';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const EXCEL_DAY_ZERO = '1899-12-30';
const [EARLIEST, LATEST] = ['1990-01-01', '2099-12-31'];

const ZONED_INSTANT = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;
const TIME_OR_WEEKDAY = /,?[T ] ?\d{1,2}:\d\d[\d:.]*( ?[ap]m)?$| ?\(?(星期|周).\)?$/i;
const YEAR_FIRST = /^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?日?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:\.0+)?$/;
const YEAR_LAST = /^(\d{1,2})([-/.])(\d{1,2})\2(\d{4}|\d\d)$/;
const DAY_THEN_MONTH_NAME = /^(?<day>\d{1,2})[- ](?<month>[a-z]{3,9})\.?[- ](?<year>\d{4}|\d\d)$/i;
const MONTH_NAME_THEN_DAY = /^(?<month>[a-z]{3,9})\.? (?<day>\d{1,2}),? (?<year>\d{4})$/i;
const EXCEL_SERIAL = /^\d{5}(\.\d+)?$/;

const join = (year = '', month = '', day = ''): string =>
  `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

function orderShownBy(text: string): 'dayFirst' | 'monthFirst' | undefined {
  const [, first, mark, second, year] = YEAR_LAST.exec(text.replace(TIME_OR_WEEKDAY, '')) ?? [];
  if (Number(second) > 12) return 'monthFirst';
  // 25/07/18 may as well begin with its year.
  return year?.length === 4 && (Number(first) > 12 || mark === '.') ? 'dayFirst' : undefined;
}

function fromYearLast([text, first, , second, year]: RegExpExecArray, column: Column): string {
  const order = orderShownBy(text) ?? column.convention(orderShownBy);
  if (!order) throw new FileFault('分不清年、月、日的顺序，请写作 2025-07-18');
  return order === 'dayFirst' ? join(year, second, first) : join(year, first, second);
}

function respell(written: string, column: Column): string {
  if (ZONED_INSTANT.test(written) && Date.parse(written)) return dateOf(written);
  const text = written.replace(TIME_OR_WEEKDAY, '');
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return join(yearFirst[1], yearFirst[2], yearFirst[3]);
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) return fromYearLast(yearLast, column);
  if (EXCEL_SERIAL.test(text)) return addDays(EXCEL_DAY_ZERO, parseInt(text));
  const named = (DAY_THEN_MONTH_NAME.exec(text) ?? MONTH_NAME_THEN_DAY.exec(text))?.groups;
  const month = MONTHS.indexOf(named?.month?.slice(0, 3).toLowerCase() ?? '') + 1;
  return join(named?.year, String(month), named?.day);
}

export const dateCell: CellParser<BusinessDate> = (text, column) => {
  const isPlain = z.regexes.date.test(text);
  const date = isPlain ? text : respell(text.normalize('NFKC'), column);
  if ((isPlain || z.regexes.date.test(date)) && date >= EARLIEST && date <= LATEST) return date;
  throw new FileFault('不是有效的日期，请写作 2025-07-18');
};

/** For what is published after the fact. */
export function pastDateCell(today: BusinessDate): CellParser<BusinessDate> {
  return (text, column) => {
    const date = dateCell(text, column);
    if (date > today) throw new FileFault(`晚于今天（${today}），不能导入未来的数据`);
    return date;
  };
}
