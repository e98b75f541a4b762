import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { awkwardText } from './arbitrary-values';

const tablesAbout = (fund) =>
  [
    'date,name\n2026-11-11,休市',
    'code,name,date,close,region\n000300,沪深300,2026-03-02,4000,domestic',
    'code,name,type,company,managers,daily_cap,confirm_lag,tracked_index\n700001,甲,index,乙,丙,100,1,000300',
    `code,date,kind,cash_per_unit,split_ratio\n${fund},2026-03-04,dividend,0.05,`,
    `code,date,nav,accumulated_nav\n${fund},2026-02-02,1.01,1.01`,
    'code,date,income_per_10k,seven_day_yield_pct\n000198,2026-03-02,0.4,1.5',
    `code,date,stock_code,stock_name,weight_pct\n${fund},2025-12-31,600001,甲,5`,
  ].map((csv) => csv.split('\n').map((line) => line.split(',')));

async function encode(rows, name) {
  if (name.endsWith('.csv')) return Buffer.from(rows.join('\n'));
  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet().addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer({ zip: { compression: 'STORE' } }));
}

/** Market files of every kind, with one cell replaced, and often with bytes overwritten or cut off. */
export const damagedFiles = (fund) =>
  fc
    .record({
      table: fc.constantFrom(...tablesAbout(fund)),
      name: fc.constantFrom(...Array(7).fill('行情.csv'), '行情.xlsx'),
      cell: awkwardText,
      at: fc.nat(),
      damage: fc.constantFrom('none', 'none', 'overwrite', 'cut'),
      noise: fc.uint8Array({ minLength: 1, maxLength: 4 }),
    })
    .map(async ({ table: [header, row], name, cell, at, damage, noise }) => {
      const bytes = await encode([header, row.with(at % row.length, cell)], name);
      if (damage === 'overwrite') Buffer.from(noise).copy(bytes, at % bytes.length);
      const form = new FormData();
      form.append(
        'file',
        new Blob([damage === 'cut' ? bytes.subarray(0, at % bytes.length) : bytes]),
        name,
      );
      return { form, shown: `${name} ${header[at % row.length]}=${cell.slice(0, 40)} ${damage}` };
    });
