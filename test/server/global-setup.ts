import { createTemplateDatabase, dropDatabase } from '../../dev/databases';

export default async function setUpTemplateDatabase(project) {
  const templateName = await createTemplateDatabase();
  project.provide('templateDatabaseName', templateName);
  return () => dropDatabase(templateName);
}
