import { Command } from 'commander';
import { RequestError } from '../infrastructure/errors';
import { SettingsError } from '../settings';
import { createAgencyCommand } from './create-agency';
import { listAgenciesCommand } from './list-agencies';
import { resetPasswordCommand } from './reset-password';
import { rotateKeysCommand } from './rotate-keys';
import { setFhirSourceCommand } from './set-fhir-source';
import { resumeAgencyCommand, suspendAgencyCommand } from './suspend-agency';

const program = new Command('operator')
  .description('Hearthline provider commands. They read the same settings as the server.')
  .addCommand(createAgencyCommand)
  .addCommand(listAgenciesCommand)
  .addCommand(suspendAgencyCommand)
  .addCommand(resumeAgencyCommand)
  .addCommand(resetPasswordCommand)
  .addCommand(setFhirSourceCommand)
  .addCommand(rotateKeysCommand);

try {
  await program.parseAsync();
} catch (error) {
  const isExpected = error instanceof SettingsError || error instanceof RequestError;
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
