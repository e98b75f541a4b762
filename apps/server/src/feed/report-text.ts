import {
  FILE_KIND_NAMES,
  type ImportReport,
} from '@hecang/domain/market-import/import-report.schema';

function listed(lines: string[], total: number): string[] {
  return total > lines.length ? [...lines, `……另有 ${total - lines.length} 行未列出`] : lines;
}

/** A line for the file, and under it a line for each row that deserves a look. */
export function reportText(report: ImportReport): string {
  const { name, kind, fundCode, read, added, changed, skipped, flagged, distributions } = report;
  const about = [FILE_KIND_NAMES[kind], fundCode].join(' ').trim();
  const changes = report.changedRows.map(
    (row) => `更新 第 ${row.line} 行 ${row.subject}：${row.before} → ${row.after}`,
  );
  const skips = report.skippedRows.map(
    (row) => `跳过 第 ${row.line} 行 ${row.subject}：${row.reason}`,
  );
  const flags = report.flaggedNavs.map(
    (move) => `待复核 ${move.fundCode} ${move.date}：${move.previousNav} → ${move.nav}`,
  );
  return [
    `${name}（${about}）：读取 ${read} 行，新增 ${added}，更新 ${changed}，跳过 ${skipped}`,
    ...(distributions > 0 ? [`其中分红拆分 ${distributions} 条`] : []),
    ...(report.ignoredColumns.length > 0
      ? [`未使用的列：${report.ignoredColumns.join('、')}`]
      : []),
    ...listed(changes, changed),
    ...listed(skips, skipped),
    ...listed(flags, flagged),
  ].join('\n  ');
}
