import type { Span } from '@hecang/domain/insight/span.rules';
import {
  MEDIA_TYPES,
  statementFileName,
  type StatementRequest,
  type StatementSummary,
} from '@hecang/domain/statement/statement.schema';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { loadEnds } from '../insight/load-standings';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { orNotFound } from '../platform/http/refusal';
import {
  fundLinesTable,
  holdingsTable,
  moneyLinesTable,
  summaryTable,
} from './statement-tables.rules';
import { findHolder, listFundLines, listMoneyLines } from './statement.queries';
import { statedSpan, summarise } from './statement.rules';
import type { Table } from './table';
import { writeCsv } from './write-csv';
import { writeWorkbook } from './write-workbook';

const WRITERS = { xlsx: writeWorkbook, csv: writeCsv };

export interface StatementFile {
  filename: string;
  contentType: string;
  content: Buffer;
}

async function loadTables(tx: Transaction, userId: string, span: Span): Promise<Table[]> {
  const { realName } = orNotFound(await findHolder(tx, userId), '账户');
  const [fundLines, moneyLines, ends] = await Promise.all([
    listFundLines(tx, userId, span),
    listMoneyLines(tx, userId, span),
    loadEnds(tx, userId, span),
  ]);
  return [
    summaryTable(realName, ends),
    holdingsTable(ends),
    fundLinesTable(fundLines),
    moneyLinesTable(moneyLines),
  ];
}

/** A statement is never stored: it is worked out from the records whenever it is asked for. */
@Injectable()
export class Statements {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
  ) {}

  async summary(userId: string, wanted: Span): Promise<StatementSummary> {
    const span = statedSpan(wanted, this.calendar.today());
    return summarise(await this.db.snapshot((tx) => loadEnds(tx, userId, span)));
  }

  async file(userId: string, { format, ...wanted }: StatementRequest): Promise<StatementFile> {
    const span = statedSpan(wanted, this.calendar.today());
    const tables = await this.db.snapshot((tx) => loadTables(tx, userId, span));
    return {
      filename: statementFileName({ ...span, format }),
      contentType: MEDIA_TYPES[format],
      content: await WRITERS[format](tables),
    };
  }
}
