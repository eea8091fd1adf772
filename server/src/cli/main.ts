import { Command } from 'commander';
import { RequestError } from '../infrastructure/errors';
import { SettingsError } from '../settings';
import { createAgencyCommand } from './create-agency';
import { setFhirSourceCommand } from './set-fhir-source';

const program = new Command('operator')
  .description('Hearthline provider commands. They read the same settings as the server.')
  .addCommand(createAgencyCommand)
  .addCommand(setFhirSourceCommand);

try {
  await program.parseAsync();
} catch (error) {
  const isExpected = error instanceof SettingsError || error instanceof RequestError;
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
