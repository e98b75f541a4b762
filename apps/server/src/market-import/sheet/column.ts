import type { Line } from './lines';

const PLAIN_FIGURE = /^\d[\d.-]*$/;
const NOTHING = /^(|[-—–/]+|nan|nat|null|none|n\/?a|#n\/a|\\n|无|暂无|暂无数据)$/i;
/** How spreadsheets are made to keep a code's zeros: `="000001"` and `'000001`. */
const TEXT_GUARD = /^=?"(.*)"$|^'([^']*)'?$/s;
const INVISIBLE = /[\u200b\u200e\u200f\u2060\ufeff]/g;

/** A cell's text, or undefined for the many ways of writing nothing. */
export function contentOf(cell = ''): string | undefined {
  if (PLAIN_FIGURE.test(cell)) return cell === '0000-00-00' ? undefined : cell;
  const text = cell.replace(INVISIBLE, '').trim().replace(TEXT_GUARD, '$1$2').trim();
  return NOTHING.test(text) || text === '0000-00-00' ? undefined : text;
}

/** Reads a convention off one cell, or answers undefined when that cell could go either way. */
type Clue = (text: string) => string | undefined;

export class Column {
  wasRead = false;
  /** The batch being read. */
  lines: Line[] = [];
  private readonly conventions = new Map<Clue, string | undefined>();

  constructor(
    readonly index: number,
    readonly title: string,
  ) {}

  /** Settles a cell such as 01/02/2024 or 1,234 by its column, or else by the rest of the table. */
  convention(clue: Clue): string | undefined {
    if (!this.conventions.has(clue)) {
      const own = this.cluesIn(clue, (cells) => cells.slice(this.index, this.index + 1));
      const found = own.length > 0 ? own : this.cluesIn(clue, (cells) => cells);
      this.conventions.set(clue, new Set(found).size === 1 ? found[0] : undefined);
    }
    return this.conventions.get(clue);
  }

  private cluesIn(clue: Clue, pick: (cells: string[]) => string[]): string[] {
    const cells = this.lines.flatMap((line) => pick(line.cells));
    return cells.flatMap((cell) => clue(contentOf(cell)?.normalize('NFKC') ?? '') ?? []);
  }
}

/** Turns a cell's text into a value, or throws a `FileFault` that says what to write instead. */
export type CellParser<Value> = (text: string, column: Column) => Value;
