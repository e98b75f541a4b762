import type { Pool, PoolClient, QueryArrayResult } from 'pg';

interface Statement {
  name: string;
  keys?: string[];
}

const statements = new Map<string, Statement>();

function statementFor(text: string): Statement {
  const statement = statements.get(text) ?? { name: `s${statements.size}` };
  statements.set(text, statement);
  return statement;
}

const camelCase = (column: string): string =>
  column.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());

/**
 * Runs parameterised SQL as named prepared statements, so the text must never contain values.
 * Columns come back in camel case.
 */
export class Sql<Connection extends Pool | PoolClient = Pool | PoolClient> {
  constructor(readonly connection: Connection) {}

  async rows<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    const statement = statementFor(text);
    const result = await this.send(statement, text, values);
    const keys = (statement.keys ??= result.fields.map((field) => camelCase(field.name)));
    return result.rows.map((cells) => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row as Row;
    });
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
    return this.connection.query({ name, text, values, rowMode: 'array' });
  }
}

/** A function that takes this type can only be called inside a transaction. */
export type Transaction = Sql<PoolClient>;

/** Turns rows into one array for each column, as `unnest` takes them. */
export function columnsOf<Row>(rows: readonly Row[], keys: readonly (keyof Row)[]): unknown[][] {
  return keys.map((key) => rows.map((row) => row[key]));
}
