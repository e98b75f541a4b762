import { dateOf } from '@hecang/domain/calendar/business-date';
import type { FileKind, ImportReport } from '@hecang/domain/market-import/import-report.schema';
import { Injectable } from '@nestjs/common';
import { SaveClosuresUseCase } from '../calendar/save-closures.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { AnnounceMarketChangeUseCase } from './announce-market-change.usecase';
import { DistributionsChangedEvent } from './distributions-changed.event';
import { ImportRun } from './import-run';
import { IncomesChangedEvent } from './incomes-changed.event';
import { importClosures } from './kind/import-closures';
import { importDistributions } from './kind/import-distributions';
import { importFunds } from './kind/import-funds';
import { importIndexCloses } from './kind/import-index-closes';
import { importMoneyYields } from './kind/import-money-yields';
import { importNavs } from './kind/import-navs';
import { importTopHoldings } from './kind/import-top-holdings';
import { lockMarket, rehearse } from './market-change.queries';
import { codeInName, withTable, type MarketFile, type Table } from './market-file';
import { NavsChangedEvent } from './navs-changed.event';
import { ignoredTitles } from './sheet/header.rules';

export interface ImportOptions {
  /** For a file with no code column. Without it, the code is looked for in the file's name. */
  fundCode?: string;
  /** Reports what would change, and changes nothing. */
  preview?: boolean;
  onProgress?: (rowsRead: number) => void;
  /** Runs last in the file's transaction, for a record that must commit with it. */
  onImported?: (tx: Transaction, report: ImportReport) => Promise<void>;
}

/** A file goes in whole or not at all. Call `RefreshFiguresUseCase` after the last one. */
@Injectable()
export class ImportMarketFileUseCase {
  private readonly importers: Record<FileKind, (run: ImportRun) => Promise<void>>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly announceChange: AnnounceMarketChangeUseCase,
    saveClosures: SaveClosuresUseCase,
    navsChanged: NavsChangedEvent,
    distributionsChanged: DistributionsChangedEvent,
    incomesChanged: IncomesChangedEvent,
  ) {
    this.importers = {
      closures: (run) => importClosures(run, saveClosures),
      indexCloses: importIndexCloses,
      funds: importFunds,
      distributions: (run) => importDistributions(run, distributionsChanged),
      navs: (run) => importNavs(run, navsChanged, distributionsChanged),
      moneyYields: (run) => importMoneyYields(run, incomesChanged),
      topHoldings: importTopHoldings,
    };
  }

  execute(file: MarketFile, options: ImportOptions = {}): Promise<ImportReport> {
    return withTable(file, (table) =>
      this.db.copyingTransaction(async (tx) => {
        await lockMarket(tx);
        const work = (): Promise<ImportReport> => this.importTable(tx, file.name, table, options);
        return options.preview ? rehearse(tx, work) : work();
      }),
    );
  }

  private async importTable(
    tx: Transaction,
    name: string,
    { header, batches }: Table,
    { fundCode, onProgress, onImported }: ImportOptions,
  ): Promise<ImportReport> {
    const { kind, columns } = header;
    const needsCode = kind !== 'closures' && !columns.code;
    const impliedCode = needsCode ? (fundCode ?? codeInName(name)) : undefined;
    const run = new ImportRun(tx, dateOf(this.clock.now()), { batches, impliedCode, onProgress });
    await this.importers[kind](run);
    if (run.tally.changedAnything) await this.announceChange.execute(tx);
    const ignoredColumns = ignoredTitles(header);
    const report = {
      name,
      kind,
      fundCode: impliedCode ?? null,
      ignoredColumns,
      ...run.tally.counts,
    };
    await onImported?.(tx, report);
    return report;
  }
}
