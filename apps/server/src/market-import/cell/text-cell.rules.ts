import { indexCodeSchema } from '@hecang/domain/fund/quote.schema';
import type { CellParser } from '../sheet/column';
import { FileFault } from '../sheet/file-fault';

const MAX_TEXT_LENGTH = 100;

export function textCell(written: string): string {
  const text = written.replace(/\s+/g, ' ');
  if (/[\p{Cc}\ufffd]/u.test(text)) throw new FileFault('含有乱码，请将文件另存为 UTF-8');
  if (text.length > MAX_TEXT_LENGTH) throw new FileFault(`超过 ${MAX_TEXT_LENGTH} 个字`);
  return text;
}

/** Also reads `1` and `1.0`, which lost their zeros in a spreadsheet, and `000001.OF`. */
export function fundCodeCell(text: string): string {
  if (/^\d{6}$/.test(text)) return text;
  const digits = /^(?:of|s[hz])?(\d{1,6})(?:\.(?:0|00|of|s[hz]))?$/i.exec(text.normalize('NFKC'));
  if (!digits?.[1]) throw new FileFault('不是基金代码，应为 6 位数字');
  return digits[1].padStart(6, '0');
}

/** Overseas indices have letters in their codes. */
export function indexCodeCell(text: string): string {
  if (/^(s[hz])?\d{1,6}(\.(0|s[hz]))?$/i.test(text)) return fundCodeCell(text);
  if (!indexCodeSchema.safeParse(text).success) throw new FileFault('不是指数代码');
  return text.toUpperCase();
}

/** Takes each value's spellings, separated by spaces. The first is the one that a fault suggests. */
export function choiceCell<Value>(choices: [Value, string][]): CellParser<Value> {
  const bySpelling = new Map(
    choices.flatMap(([value, words]) =>
      words.split(' ').map((word) => [word.toLowerCase(), value]),
    ),
  );
  const suggested = choices.map(([, words]) => words.split(' ')[0]).join('、');
  return (text) => {
    const value = bySpelling.get(text.normalize('NFKC').toLowerCase());
    if (value === undefined) throw new FileFault(`无法识别，应为${suggested}之一`);
    return value;
  };
}
