import { randomUUID } from 'node:crypto';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/shared/database/migrateDatabase.js';

/** Migrates one template database, of which each test file gets a copy. */
export default async function createTemplateDatabase(project) {
  const templateName = `brickorbit_test_${randomUUID()}`;
  await createDatabaseIfMissing(templateName);
  await migrateDatabase(getDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
