import { z } from 'zod';
import { optionalParam } from '../api/page.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { fundCodeSchema } from '../fund/fund-terms.schema';
import { decimalSchema } from '../number/decimal.schema';

/** In the order in which files must go in: each kind may rely on those before it. */
export const FILE_KINDS = [
  'closures',
  'indexCloses',
  'funds',
  'distributions',
  'navs',
  'moneyYields',
  'topHoldings',
] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export const FILE_KIND_NAMES: Record<FileKind, string> = {
  closures: '休市日',
  indexCloses: '指数收盘',
  funds: '基金资料',
  distributions: '分红拆分',
  navs: '基金净值',
  moneyYields: '货币基金收益',
  topHoldings: '十大持仓',
};

export const MAX_UPLOAD_MB = 32;

export const uploadQuerySchema = z.object({ fundCode: optionalParam(fundCodeSchema) });
export type UploadQuery = z.infer<typeof uploadQuerySchema>;

/** A NAV beside the one before it. */
export const navMoveSchema = z.object({
  fundCode: z.string(),
  date: dateSchema,
  nav: decimalSchema,
  previousNav: decimalSchema.nullable(),
});
export type NavMove = z.infer<typeof navMoveSchema>;

const rowChangeSchema = z.object({
  line: z.number(),
  subject: z.string(),
  /** Null for a row that is new. */
  before: z.string().nullable(),
  after: z.string(),
});
export type RowChange = z.infer<typeof rowChangeSchema>;

/** The counts are exact. Each list holds only its first rows. */
export const importReportSchema = z
  .object({
    name: z.string(),
    kind: z.enum(FILE_KINDS),
    /** The fund that a file with no code column was taken to be about. */
    fundCode: z.string().nullable(),
    ignoredColumns: z.array(z.string()),
    read: z.number(),
    added: z.number(),
    changed: z.number(),
    skipped: z.number(),
    flagged: z.number(),
    /** Those added or changed by the text column of a NAV file. */
    distributions: z.number(),
    addedRows: z.array(rowChangeSchema),
    changedRows: z.array(rowChangeSchema),
    skippedRows: z.array(z.object({ line: z.number(), subject: z.string(), reason: z.string() })),
    flaggedNavs: z.array(navMoveSchema),
  })
  .meta({ id: 'ImportReport' });
export type ImportReport = z.infer<typeof importReportSchema>;
