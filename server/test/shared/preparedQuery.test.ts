import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { defineQuery, inlineNumber } from '../../src/shared/database/preparedQuery.js';
import { users } from '../../src/shared/database/tables/users.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function selectConcatenation(database, { prefix = 'absent', words, isUpperCase }) {
  const text = sql`concat_ws(' ', ${prefix}::text, array_to_string(${words}::text[], ' '))`;
  return database
    .select({ text: isUpperCase ? sql`upper(text)` : sql`text` })
    .from(sql`${text} as text`);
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
      { prefix: 'blue', words: ['sailing', 'boat'] },
      { prefix: null, words: ['train'] },
    ]);

    expect(texts).toEqual(['red car', 'blue sailing boat', 'train']);
    expect(buildQuery).toHaveBeenCalledOnce();
  });

  it('builds other SQL when a parameter is undefined or a boolean differs', async () => {
    const texts = await executeInOrder(selectConcatenation, [
      { prefix: undefined, words: ['car'], isUpperCase: false },
      { prefix: 'red', words: ['car'], isUpperCase: false },
      { prefix: 'red', words: ['car'], isUpperCase: true },
    ]);

    expect(texts).toEqual(['absent car', 'red car', 'RED CAR']);
  });

  it('creates a named statement, whose plan PostgreSQL can reuse', async () => {
    const selectOwnStatementCount = (database) =>
      database
        .select({ text: sql`count(*)::text` })
        .from(sql`pg_prepared_statements`)
        .where(sql`statement like '%pg_prepared_statements%'`);

    expect(await executeInOrder(selectOwnStatementCount, [{}])).toEqual(['1']);
  });
});

describe('inlineNumber', () => {
  it("writes the value of Drizzle's limit into the SQL text", () => {
    const query = server.context.database.select().from(users).limit(inlineNumber(21));

    expect(query.toSQL()).toEqual({ sql: expect.stringMatching(/ limit 21$/), params: [] });
  });
});
