import { parseArgs } from 'node:util';
import { dateOf } from '@hecang/domain/calendar/business-date';
import { fundCodeSchema } from '@hecang/domain/fund/fund-terms.schema';
import type { ImportReport } from '@hecang/domain/market-import/import-report.schema';
import cliProgress from 'cli-progress';
import { SaveClosuresUseCase } from '../calendar/save-closures.usecase';
import { PaidIncomeListener } from '../cash/paid-income.listener';
import { AnnounceMarketChangeUseCase } from '../market-import/announce-market-change.usecase';
import { DistributionsChangedEvent } from '../market-import/distributions-changed.event';
import { ImportMarketFileUseCase } from '../market-import/import-market-file.usecase';
import { IncomesChangedEvent } from '../market-import/incomes-changed.event';
import { NavsChangedEvent } from '../market-import/navs-changed.event';
import { RefreshFiguresUseCase } from '../market/refresh-figures.usecase';
import { PricedNavListener } from '../order/priced-nav.listener';
import { Clock } from '../platform/clock.port';
import { runCommand } from '../platform/command';
import { SettledDayListener } from '../settlement/settled-day.listener';
import { findMarketFiles, type LocalFile } from './local-files';
import { reportText } from './report-text';

const USAGE = '用法：npm run market:import -- <文件或文件夹>… [--fund <6 位代码>] [--preview]';

async function importWithBar(
  importFile: ImportMarketFileUseCase,
  { name, size, open }: LocalFile,
  options: { fundCode?: string; preview?: boolean },
): Promise<ImportReport> {
  const format = '{bar} {percentage}% {name} {rows} 行';
  const bar = new cliProgress.SingleBar(
    { format, clearOnComplete: true },
    cliProgress.Presets.rect,
  );
  const source = open();
  bar.start(size, 0, { name, rows: 0 });
  try {
    return await importFile.execute(
      { name, open: () => source },
      { ...options, onProgress: (rows) => bar.update(source.bytesRead, { rows }) },
    );
  } finally {
    bar.stop();
  }
}

const providers = [
  AnnounceMarketChangeUseCase,
  DistributionsChangedEvent,
  ImportMarketFileUseCase,
  IncomesChangedEvent,
  NavsChangedEvent,
  PaidIncomeListener,
  PricedNavListener,
  RefreshFiguresUseCase,
  SaveClosuresUseCase,
  SettledDayListener,
];

await runCommand(providers, async (app) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { fund: { type: 'string' }, preview: { type: 'boolean' } },
  });
  const { fund: fundCode, preview } = values;
  if (positionals.length === 0 || fundCodeSchema.optional().safeParse(fundCode).error) {
    throw new Error(USAGE);
  }
  // npm runs a script in the project's root, and says here where the command was typed.
  const files = await findMarketFiles(positionals, process.env.INIT_CWD ?? '.');
  const importFile = app.get(ImportMarketFileUseCase);
  try {
    for (const file of files) {
      console.log(reportText(await importWithBar(importFile, file, { fundCode, preview })));
    }
  } finally {
    // Also after a refusal, for the files that went in before it.
    if (!preview) await app.get(RefreshFiguresUseCase).execute(dateOf(app.get(Clock).now()));
  }
  console.log(preview ? '以上仅为预览，没有改动任何数据。' : '导入完成，收益与排名已更新。');
});
