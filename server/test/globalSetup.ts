import type { TestProject } from 'vitest/node';
import { dropDatabase, generateDatabaseUrl } from '../dev/databases';
import { prepareDatabase } from '../dev/prepareDatabase';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database, which `createTestServer` clones. */
export default async function createTemplateDatabase(project: TestProject): Promise<() => Promise<void>> {
  const templateDatabaseUrl = generateDatabaseUrl();
  await prepareDatabase(templateDatabaseUrl);
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
