import { randomUUID } from 'node:crypto';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  listDatabaseNames,
} from '../../dev/databases.js';
import { migrateDatabase } from '../../src/shared/database/migrateDatabase.js';

/** Migrates one template database, of which each Vitest worker gets a copy. */
export default async function createTemplateDatabase(project) {
  const templateName = `brickorbit_test_${randomUUID()}`;
  await createDatabaseIfMissing(templateName);
  await migrateDatabase(getDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return async () => {
    await Promise.all((await listDatabaseNames(templateName)).map(dropDatabase));
  };
}
