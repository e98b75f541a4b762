import { contentOf, type CellParser } from './column';
import type { Field } from './column-names';
import { FileFault, quoted } from './file-fault';
import type { Header } from './header.rules';

const TOTAL = /^(合计|总计|小计|平均|(grand |sub)?totals?$|sum$|average$)/i;

/** A line under a header. Its faults name the line and the column. */
export class Row {
  constructor(
    private readonly header: Header,
    readonly line: number,
    private readonly cells: string[],
  ) {}

  has(field: Field): boolean {
    return this.header.columns[field] !== undefined;
  }

  /** Undefined when the cell is empty or the file has no such column. */
  read<Value>(field: Field, parse: CellParser<Value>): Value | undefined {
    const column = this.header.columns[field];
    if (!column) return undefined;
    column.wasRead = true;
    const text = contentOf(this.cells[column.index]);
    if (text === undefined) return undefined;
    try {
      return parse(text, column);
    } catch (error) {
      throw error instanceof FileFault ? this.fault(quoted(text) + error.message, field) : error;
    }
  }

  require<Value>(field: Field, parse: CellParser<Value>): Value {
    const value = this.read(field, parse);
    if (value === undefined) throw this.fault('不能为空', field);
    return value;
  }

  /** The text of a line that holds no data: a total, a comment or a note such as 数据来源. */
  remark(): string | undefined {
    const first = this.cells.find((cell) => cell.trim() !== '')?.trim() ?? '';
    if (/^\d/.test(first)) return undefined;
    const isAlone = this.cells.filter(contentOf).length <= 1 && !/\d{6}/.test(first);
    return isAlone || TOTAL.test(first) || /^(# |\/\/)/.test(first) ? first : undefined;
  }

  /** An unquoted separator inside a value would shift the columns after it. */
  checkWidth(): void {
    const width = this.header.titles.length;
    if (this.cells.length > width && this.cells.slice(width).some(contentOf)) {
      throw this.fault(
        `有 ${this.cells.length} 列，而表头只有 ${width} 列；含分隔符的内容请加引号`,
      );
    }
  }

  fault(reason: string, field?: Field): FileFault {
    const { sheet, columns } = this.header;
    const column = field && columns[field];
    const place = [
      sheet && `工作表${quoted(sheet)}`,
      `第 ${this.line} 行`,
      column && `第 ${column.index + 1} 列（${column.title}）`,
    ];
    return new FileFault(reason, place.join(''));
  }
}
