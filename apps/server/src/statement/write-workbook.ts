import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import ExcelJS from 'exceljs';
import { mapInTurns } from '../platform/in-turns';
import type { Cell, Table } from './table';

/** By decimal places. Cells share these objects, since exceljs looks a style up by its identity. */
const FIGURE_STYLES: Record<number, Partial<ExcelJS.Style>> = {
  2: { numFmt: '#,##0.00' },
  4: { numFmt: '0.0000' },
};
const TEXT_STYLE = { numFmt: '@' };

function fill(target: ExcelJS.Cell, cell: Cell): void {
  if (cell === null || typeof cell === 'string') {
    target.value = cell;
    target.style = TEXT_STYLE;
  } else {
    target.value = Number(cell.figure);
    target.style = FIGURE_STYLES[cell.figure.length - cell.figure.indexOf('.') - 1] ?? {};
  }
}

async function addSheet(
  workbook: ExcelJS.Workbook,
  { title, columns, rows }: Table,
): Promise<void> {
  const sheet = workbook.addWorksheet(title, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = Object.entries(columns).map(([header, width]) => ({ header, width }));
  sheet.getRow(1).font = { bold: true };
  await mapInTurns(rows, (cells) => {
    const row = sheet.addRow([]);
    cells.forEach((cell, index) => fill(row.getCell(index + 1), cell));
    row.commit();
  });
  sheet.commit();
}

/** One sheet for each table. */
export async function writeWorkbook(tables: readonly Table[]): Promise<Buffer> {
  const stream = new PassThrough();
  const options = { stream, useStyles: true, useSharedStrings: true };
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter(options);
  const content = buffer(stream);
  for (const table of tables) await addSheet(workbook, table);
  await workbook.commit();
  return content;
}
