import { expect, it } from 'vitest';
import { databaseUrlFor } from '../../../../../dev/sandbox/databases';
import { withDatabase } from '../../../../../dev/server/dev-state.queries';

it.each([
  ['text', []],
  ['text', ['', ' 禾仓 😀 ', 'a,b', 'null', 'NULL', null, "it's", '}']],
  ['text', ['","', 'a\\b', 'line\nbreak\t', '{x}', '[y]']],
  ['integer', [1, -2, null]],
  ['boolean', [true, false, null]],
  ['bytea', [Buffer.from([0, 34, 92])]],
])('hands PostgreSQL the %s array %j unchanged', async (type, sent) => {
  const { received } = await withDatabase(databaseUrlFor('postgres'), (sql) =>
    sql.one(`SELECT $1::${type}[] AS received`, [sent]),
  );
  expect(received).toEqual(sent);
});
