import { Readable } from 'node:stream';
import excel from 'exceljs';
import iconv from 'iconv-lite';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { dateCell } from '../cell/date-cell.rules';
import { feeCell, navCell } from '../cell/number-cell.rules';
import { fundCodeCell, textCell } from '../cell/text-cell.rules';
import { ImportRun } from '../import-run';
import { withTable } from '../market-file';

const PARSERS = {
  code: fundCodeCell,
  name: textCell,
  date: dateCell,
  nav: navCell,
  standardFeeRate: feeCell,
};

function read(content) {
  return withTable({ name: 'f', open: () => Readable.from([content]) }, async (table) => {
    const rows = [];
    for await (const batch of new ImportRun(undefined, undefined, table).batches()) {
      for (const row of batch) {
        rows.push(
          Object.entries(PARSERS)
            .flatMap(([field, parse]) => row.read(field, parse) ?? [])
            .join(' '),
        );
      }
    }
    return rows;
  });
}

async function workbook(fill) {
  const book = new excel.Workbook();
  fill(book);
  return Buffer.from(await book.xlsx.writeBuffer());
}

const CLEAN = '基金代码,净值日期,单位净值\n000001,2026-03-02,1.123\n000001,2026-03-13,1.2\n';
const ROWS = ['000001 2026-03-02 1.1230', '000001 2026-03-13 1.2000'];
const dated = (first, second) => CLEAN.replace('2026-03-02', first).replace('2026-03-13', second);

describe('CSV', () => {
  it.each(
    Object.entries({
      'a BOM': `\ufeff${CLEAN}`,
      GBK: iconv.encode(CLEAN, 'gbk'),
      "Excel's Unicode text": iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16'),
      'CR CR LF': CLEAN.replaceAll('\n', '\r\r\n'),
      'CR alone': CLEAN.replaceAll('\n', '\r'),
      'semicolons and decimal commas': CLEAN.replaceAll(',', ';').replaceAll('.', ','),
      'a title, empty rows and a footer': `净值表, 3 月\n\n${CLEAN},,\n合计,,2.323\n数据来源：托管行\n`,
      'decimal commas that only another column shows':
        'code;date;nav;growth\n1;20260302;1,123;0,5\n1;20260313;1,200;6,9',
      'a repeated header': `${CLEAN}基金代码,净值日期,单位净值\n`,
      'an index column':
        ',id,Fund Code,NAV Date,NAV (CNY)\n0,7,1,2026-03-02,1.123\n1,8,1.0,2026-03-13,1.2',
      'guarded codes': CLEAN.replace('000001', '="000001"').replace('\n000001', "\n'000001"),
      'binary noise': CLEAN.replace('1.123', '1.1230000000000002'),
      'full-width digits': CLEAN.replace('1.2', '１．２'),
      'slashed and Chinese dates': dated('2026/3/2 0:00', '2026年3月13日'),
      'compact and serial dates': dated('20260302', '46094'),
      'month-first dates': dated('3/2/2026', '3/13/2026'),
      'day-first dates': dated('02/03/2026', '13/03/2026'),
      'a named month and an instant': dated('2-Mar-26', '2026-03-12T16:00:00.000Z'),
    }),
  )('reads a file with %s', async (_quirk, content) => {
    expect(await read(content)).toEqual(ROWS);
  });

  it('recognises GBK whose first Chinese is far down', async () => {
    const text = `code,name\n${'000001,Evergreen Growth Fund\n'.repeat(20_000)}000002,青岚成长混合`;
    expect((await read(iconv.encode(text, 'gbk'))).at(-1)).toBe('000002 青岚成长混合');
  });

  it.each([
    ['f：文件是空的', ''],
    ['没有可识别的表头', 'code,name,date,price\n1,甲,2026-03-02,1'],
    ['有两列都叫“nav”', 'date,nav,nav\n2026-03-02,1,2'],
    ['第 2 行第 2 列（净值日期）：“01/02/2026”分不清', dated('01/02/2026', '03/02/2026')],
    ['“2026-02-30”不是有效的日期', dated('2026-02-30', '2026-03-02')],
    ['“1.123”分不清是小数点', CLEAN.replace('1.2', '"1,2"')],
    ['没有可识别的表头', 'code,kind,cash_per_unit\n1,dividend,0.05'],
    ['“1,123”分不清是小数点', 'date,nav\n2026-03-02,"1,123"'],
    ['最多保留 4 位小数', CLEAN.replace('1.123', '1.12345')],
    ['须大于 0', CLEAN.replace('1.123', '0.0000')],
    ['第 2 行：有 4 列', CLEAN.replace('1.123', '1,123')],
    ['分不清是百分数还是小数', 'code,申购费率\n1,0.015'],
    ['第 4 行第 1 列', 'code,name\n1,"青岚\n成长"\nx,乙'],
    ['第 2 行：引号没有成对', 'code,name\n1,"甲\n2,乙\n'],
    ['这一行过长', `code,name\n1,${'x'.repeat(2_000_000)}`],
  ])('refuses with %s', async (reason, content) => {
    await expect(read(content)).rejects.toThrow(reason);
  });
});

describe('xlsx', () => {
  it('reads dates, formulas and percentages, past a cover sheet', async () => {
    const bytes = await workbook((book) => {
      book.addWorksheet('说明').addRow(['每日净值']);
      const sheet = book.addWorksheet('净值');
      sheet.addRows([['三月'], [], ['基金代码', '净值日期', '单位净值', '原费率']]);
      sheet.mergeCells('A1:D1');
      sheet
        .addRow([1, new Date('2026-03-02'), { formula: '1.1+0.1', result: 1.1 + 0.1 }, 0.015])
        .getCell(4).numFmt = '0.00%';
    });
    expect(await read(bytes)).toEqual(['000001 2026-03-02 1.2000 0.015']);
  });

  it('refuses a small archive that unpacks past the limit, and a cut one', async () => {
    const zip = new JSZip().file('xl/worksheets/sheet1.xml', Buffer.alloc(17 * 2 ** 20));
    const bytes = await zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
    await expect(read(bytes)).rejects.toThrow('解压后超过 16 MB');
    await expect(read(bytes.subarray(0, 100))).rejects.toThrow('文件已损坏');
  }, 30_000);
});
