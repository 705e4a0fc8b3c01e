import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { defineQuery } from '../src/shared/database/preparedQuery.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

function selectConcatenation(database, { prefix = 'absent', words }) {
  const operands = [prefix, ...words].map((operand) => sql`${operand}::text`);
  return database
    .select({ text: sql`text` })
    .from(sql`concat_ws(' ', ${sql.join(operands, sql`, `)}) as text`);
}

async function executeInOrder(buildQuery, parameterSets) {
  const queryRows = defineQuery<object, { text: string }[]>(buildQuery);
  const texts: string[] = [];
  for (const parameters of parameterSets) {
    const [{ text }] = await queryRows(server.context.database, parameters);
    texts.push(text);
  }
  return texts;
}

describe('defineQuery', () => {
  it('builds the SQL once and binds new values when the shape repeats', async () => {
    const buildQuery = vi.fn(selectConcatenation);

    const texts = await executeInOrder(buildQuery, [
      { prefix: 'red', words: ['car'] },
      { prefix: 'blue', words: ['boat'] },
      { prefix: null, words: ['train'] },
    ]);

    expect(texts).toEqual(['red car', 'blue boat', 'train']);
    expect(buildQuery).toHaveBeenCalledOnce();
  });

  it('builds other SQL when a parameter is undefined or an array has another length', async () => {
    const texts = await executeInOrder(selectConcatenation, [
      { prefix: undefined, words: ['car'] },
      { prefix: 'red', words: ['car'] },
      { prefix: 'red', words: ['race', 'car'] },
    ]);

    expect(texts).toEqual(['absent car', 'red car', 'red race car']);
  });

  it('creates no named statement, which could get a generic plan', async () => {
    const selectOwnStatementCount = (database) =>
      database
        .select({ text: sql`count(*)::text` })
        .from(sql`pg_prepared_statements`)
        .where(sql`statement like '%pg_prepared_statements%'`);

    expect(await executeInOrder(selectOwnStatementCount, [{}])).toEqual(['0']);
  });
});
