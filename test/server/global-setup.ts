import { SettingsError } from '@hearthline/server/settings';
import { createTemplateDatabase, dropDatabase } from '../../dev/databases';
import { buildProductionServer } from '../../dev/production-process';

export default async function setUpTestRun(project) {
  await buildProductionServer();
  const templateName = await createTemplateDatabase().catch((error) => {
    if (!(error instanceof SettingsError)) throw error;
    console.error(error.message);
    process.exit(1);
  });
  project.provide('templateDatabaseName', templateName);
  return () => dropDatabase(templateName);
}
