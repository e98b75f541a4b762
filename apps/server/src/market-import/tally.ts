import type {
  ImportReport,
  NavMove,
  RowChange,
} from '@hecang/domain/market-import/import-report.schema';

const LISTED = { added: 20, changed: 200, skipped: 1_000, flagged: 200 };
const SUBJECT_LENGTH = 60;

type Counts = Omit<ImportReport, 'name' | 'kind' | 'fundCode' | 'ignoredColumns'>;

/** Counts what happens to a file's rows, and lists the first of each outcome. */
export class Tally {
  readonly counts: Counts = {
    read: 0,
    added: 0,
    changed: 0,
    skipped: 0,
    flagged: 0,
    distributions: 0,
    addedRows: [],
    changedRows: [],
    skippedRows: [],
    flaggedNavs: [],
  };

  get changedAnything(): boolean {
    return this.counts.added + this.counts.changed + this.counts.distributions > 0;
  }

  count(outcome: 'added' | 'changed', describe: () => RowChange): void {
    if (++this.counts[outcome] <= LISTED[outcome]) this.counts[`${outcome}Rows`].push(describe());
  }

  skip(line: number, subject: string, reason: string): void {
    if (++this.counts.skipped > LISTED.skipped) return;
    this.counts.skippedRows.push({ line, subject: subject.slice(0, SUBJECT_LENGTH), reason });
  }

  flag(moves: NavMove[]): void {
    this.counts.flagged = moves.length;
    this.counts.flaggedNavs = moves.slice(0, LISTED.flagged);
  }

  /** Distributions that ride on NAV rows are listed with them, but are not rows of their own. */
  includeDistributions({ counts }: Tally): void {
    this.counts.distributions = counts.added + counts.changed;
    this.counts.addedRows.unshift(...counts.addedRows);
    this.counts.changedRows.unshift(...counts.changedRows);
  }
}
