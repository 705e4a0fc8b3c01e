import { type Placeholder, sql } from 'drizzle-orm';

import type { Database } from './database.js';

type ParameterValue = string | string[] | boolean | null | undefined;

type PlaceholderOf<Value> = Value extends boolean | undefined ? Value : Placeholder;

export type Placeholders<Values> = { [Name in keyof Values]: PlaceholderOf<Values[Name]> };

interface PreparedQuery<Result> {
  execute: (values: Record<string, unknown>) => Promise<Result>;
}

export interface PreparableQuery<Result> {
  prepare: (name: string) => PreparedQuery<Result>;
}

let statementCount = 0;

/**
 * Writes `value` into the SQL text, typed as Drizzle's `limit` requires. PostgreSQL plans a bound
 * limit as a tenth of the matching rows, so inline the limit of a list across all users. Bind the
 * limit of one user's list: it exceeds an average user's rows, and PostgreSQL would sort them all.
 */
export function inlineNumber(value: number): Placeholder {
  return sql.raw(String(value)) as unknown as Placeholder;
}

function isBoundValue(value: ParameterValue): boolean {
  return value !== undefined && typeof value !== 'boolean';
}

function getShape(parameters: Record<string, ParameterValue>): string {
  return Object.entries(parameters)
    .map(([name, value]) => (isBoundValue(value) ? name : `${name}=${value}`))
    .join();
}

function createPlaceholders<Values>(
  parameters: Record<string, ParameterValue>
): Placeholders<Values> {
  const entries = Object.entries(parameters).map(([name, value]) => [
    name,
    isBoundValue(value) ? sql.placeholder(name) : value,
  ]);
  return Object.fromEntries(entries) as Placeholders<Values>;
}

/**
 * Returns a function that executes the query of `buildQuery` as a prepared statement. `buildQuery`
 * gets booleans and undefined parameters as they are, and runs once for each combination of them,
 * called a shape. It gets a placeholder for every other parameter.
 */
export function defineQuery<Values extends { [Name in keyof Values]: ParameterValue }, Result>(
  buildQuery: (database: Database, placeholders: Placeholders<Values>) => PreparableQuery<Result>
): (database: Database, parameters: Values) => Promise<Result> {
  const queriesByDatabase = new WeakMap<Database, Map<string, PreparedQuery<Result>>>();
  return (database, parameters) => {
    const shape = getShape(parameters);
    const queriesByShape =
      queriesByDatabase.get(database) ?? new Map<string, PreparedQuery<Result>>();
    let query = queriesByShape.get(shape);
    if (!query) {
      const statementName = `statement_${++statementCount}`;
      query = buildQuery(database, createPlaceholders(parameters)).prepare(statementName);
      queriesByDatabase.set(database, queriesByShape.set(shape, query));
    }
    return query.execute(parameters);
  };
}
