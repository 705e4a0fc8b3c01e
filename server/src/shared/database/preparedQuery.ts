import { type Placeholder, sql } from 'drizzle-orm';

import type { Database } from './database.js';

/**
 * PostgreSQL plans the unnamed statement for the values of each execution. For a named one it may
 * switch to a generic plan, which ignores how frequent a word or theme is.
 */
const UNNAMED_STATEMENT = '';

type ParameterValue = string | string[] | null | undefined;

type PlaceholderOf<Value> = Value extends undefined
  ? undefined
  : Value extends string[]
    ? Placeholder[]
    : Placeholder;

export type Placeholders<Values> = { [Name in keyof Values]: PlaceholderOf<Values[Name]> };

interface PreparedQuery<Result> {
  execute: (values: Record<string, unknown>) => Promise<Result>;
}

export interface PreparableQuery<Result> {
  prepare: (name: string) => PreparedQuery<Result>;
}

function getElementName(name: string, index: number): string {
  return `${name}[${index}]`;
}

/** Returns the values by placeholder name. */
function flattenParameters(parameters: Record<string, ParameterValue>): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(parameters)) {
    if (Array.isArray(value)) {
      for (const [index, element] of value.entries()) values[getElementName(name, index)] = element;
    } else if (value !== undefined) {
      values[name] = value;
    }
  }
  return values;
}

function createPlaceholders<Values>(
  parameters: Record<string, ParameterValue>
): Placeholders<Values> {
  const entries = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [
      name,
      Array.isArray(value)
        ? value.map((_element, index) => sql.placeholder(getElementName(name, index)))
        : sql.placeholder(name),
    ]);
  return Object.fromEntries(entries) as Placeholders<Values>;
}

/**
 * Returns a function that executes the query of `buildQuery`, whose SQL is built once per shape:
 * which parameters are defined, and the length of each array, which the caller must limit.
 * `buildQuery` gets a placeholder for each defined parameter and for each element of an array.
 */
export function defineQuery<Values extends { [Name in keyof Values]: ParameterValue }, Result>(
  buildQuery: (database: Database, placeholders: Placeholders<Values>) => PreparableQuery<Result>
): (database: Database, parameters: Values) => Promise<Result> {
  const queriesByDatabase = new WeakMap<Database, Map<string, PreparedQuery<Result>>>();
  return (database, parameters) => {
    const values = flattenParameters(parameters);
    const shape = Object.keys(values).join();
    const queriesByShape =
      queriesByDatabase.get(database) ?? new Map<string, PreparedQuery<Result>>();
    let query = queriesByShape.get(shape);
    if (!query) {
      query = buildQuery(database, createPlaceholders(parameters)).prepare(UNNAMED_STATEMENT);
      queriesByDatabase.set(database, queriesByShape.set(shape, query));
    }
    return query.execute(values);
  };
}
