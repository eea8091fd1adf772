import { randomUUID } from 'node:crypto';
import { STATE_NAMES } from '@hearthline/contracts/agencies/states';
import { createRequiredTextSchema, emailSchema } from '@hearthline/contracts/fields';
import { displayNameSchema } from '@hearthline/contracts/users/schemas';
import { Command } from 'commander';
import { z } from 'zod';
import type { AgencyScope } from '../infrastructure/context';
import { runAgencyTransaction } from '../infrastructure/database/transactions';
import type { Dependencies } from '../infrastructure/dependencies';
import { insertAgency } from '../modules/agencies/service';
import { createInvitationMail } from '../modules/auth/mails';
import { issueSetupToken } from '../modules/auth/password-setup';
import { createUser } from '../modules/users/service';
import { SettingsError } from '../settings';
import { createCommandAction } from './command-action';

/** Region names only: PostgreSQL and Intl read offsets and abbreviations differently. */
function isTimeZoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return timeZone.includes('/') || timeZone === 'UTC';
  } catch {
    return false;
  }
}

const optionsSchema = z.object({
  name: createRequiredTextSchema(120, 'must not be empty'),
  state: z
    .string()
    .toUpperCase()
    .refine((state) => state in STATE_NAMES, 'must be a two-letter US state code, such as TX'),
  timezone: z.string().refine(isTimeZoneName, 'must be an IANA name, such as America/Chicago'),
  ownerEmail: emailSchema,
  ownerName: displayNameSchema,
});

/** Creates the agency and its first owner, and emails the invitation. Returns the agency's id. */
export async function onboardAgency(
  dependencies: Dependencies,
  options: z.output<typeof optionsSchema>,
): Promise<string> {
  const { name, state, timezone, ownerEmail: email, ownerName: displayName } = options;
  const agency = { id: randomUUID(), name, state, timezone };
  const scope: AgencyScope = { dependencies, agency, actor: { type: 'operator' } };

  const token = await runAgencyTransaction(scope, async (context) => {
    await insertAgency(context);
    const userId = await createUser(context, { email, displayName, role: 'owner' });
    return issueSetupToken(context, userId);
  });

  await dependencies.mailer
    .sendMail(createInvitationMail({ email, displayName }, agency, token))
    .catch(() => {
      throw new SettingsError(
        `Agency ${agency.id} was created, but SMTP_URL did not accept the invitation. ` +
          `Send it again with: reset-password --email ${email}`,
      );
    });
  return agency.id;
}

export const createAgencyCommand = new Command('create-agency')
  .description('Onboard an agency and email its first owner')
  .requiredOption('--name <name>', 'agency name')
  .requiredOption('--state <code>', 'two-letter state code')
  .requiredOption('--timezone <zone>', 'IANA time zone')
  .requiredOption('--owner-email <email>', "first owner's email address")
  .requiredOption('--owner-name <name>', "first owner's name")
  .action(
    createCommandAction(optionsSchema, async (dependencies, options) => {
      const agencyId = await onboardAgency(dependencies, options);
      return `Created agency ${agencyId} and sent an invitation to ${options.ownerEmail}`;
    }),
  );
