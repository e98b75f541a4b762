import type { FieldDef, Pool, PoolClient, QueryArrayResult } from 'pg';

interface Statement {
  name: string;
  rowOf?: (cells: unknown[]) => unknown;
}

const statements = new Map<string, Statement>();

function statementFor(text: string): Statement {
  const statement = statements.get(text) ?? { name: `s${statements.size}` };
  statements.set(text, statement);
  return statement;
}

const camelCase = (column: string): string =>
  column.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());

/** Rows are copies of one blank. V8 turns a wide object that grows key by key into a slow one. */
function rowReader(fields: FieldDef[]): (cells: unknown[]) => unknown {
  const keys = fields.map((field) => camelCase(field.name));
  const blank: Record<string, unknown> = Object.fromEntries(keys.map((key) => [key, null]));
  return (cells) => {
    const row = { ...blank };
    keys.forEach((key, index) => (row[key] = cells[index]));
    return row;
  };
}

/**
 * pg escapes an array element by element, which took a fifth of a batch job's time. With nothing
 * to escape and nothing nested, JSON spells the elements as PostgreSQL does.
 */
function parameterOf(value: unknown): unknown {
  if (!Array.isArray(value) || Buffer.isBuffer(value[0])) return value;
  const elements = JSON.stringify(value).slice(1, -1);
  return /[\\[{]/.test(elements) ? value : `{${elements}}`;
}

/** Each write to the socket costs as much as a small statement does. */
function sendAsOne({ connection: { stream } }: PoolClient): void {
  stream.cork();
  queueMicrotask(() => stream.uncork());
}

/**
 * Runs parameterised SQL as named prepared statements, so the text must never contain values.
 * Columns come back in camel case. In a transaction, the statements of one `Promise.all` share a
 * round trip, and run in their order.
 */
export class Sql<Connection extends Pool | PoolClient = Pool | PoolClient> {
  constructor(
    readonly connection: Connection,
    /** Outside a transaction, what has been run is already committed. */
    readonly afterCommit: (action: () => void) => void = (action) => action(),
  ) {}

  async rows<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    const statement = statementFor(text);
    const result = await this.send(statement, text, values);
    return result.rows.map((statement.rowOf ??= rowReader(result.fields))) as Row[];
  }

  async first<Row>(text: string, values?: unknown[]): Promise<Row | undefined> {
    return (await this.rows<Row>(text, values))[0];
  }

  /** For a statement that always yields a row. */
  async one<Row>(text: string, values?: unknown[]): Promise<Row> {
    const row = await this.first<Row>(text, values);
    if (row === undefined) throw new Error(`Expected a row from: ${text}`);
    return row;
  }

  /** Answers with the number of rows affected. */
  async run(text: string, values: unknown[] = []): Promise<number> {
    return (await this.send(statementFor(text), text, values)).rowCount ?? 0;
  }

  private send(
    { name }: Statement,
    text: string,
    values: unknown[],
  ): Promise<QueryArrayResult<unknown[]>> {
    if ('release' in this.connection) sendAsOne(this.connection);
    return this.connection.query({ name, text, values: values.map(parameterOf), rowMode: 'array' });
  }
}

/** A function that takes this type can only be called inside a transaction. */
export type Transaction = Sql<PoolClient>;

/** Turns rows into one array for each column, as `unnest` takes them. */
export function columnsOf<Row>(rows: readonly Row[], keys: readonly (keyof Row)[]): unknown[][] {
  return keys.map((key) => rows.map((row) => row[key]));
}

/** A row's `WITH ORDINALITY` column. */
export interface Placed {
  place: string;
}

/** For each key that went into `unnest`, the row that it found, if any. */
export function inPlaces<Row extends Placed>(
  keys: readonly unknown[],
  rows: readonly Row[],
): (Row | undefined)[] {
  const byPlace = new Map(rows.map((row) => [Number(row.place), row]));
  return keys.map((_key, index) => byPlace.get(index + 1));
}
