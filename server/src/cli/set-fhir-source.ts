import { Command, Option } from 'commander';
import { z } from 'zod';
import { runAgencyTransaction } from '../infrastructure/database/transactions';
import { ValidationError } from '../infrastructure/errors';
import { bearerTokenSchema, type FhirSource } from '../modules/sync/fhir/client';
import { enqueueDuePull, setFhirSource } from '../modules/sync/fhir/source';
import { secureUrlSchema } from '../settings';
import { createCommandAction } from './command-action';
import { agencyIdSchema, getOperatorScope } from './operator-scope';

const optionsSchema = z.object({
  agencyId: agencyIdSchema,
  url: secureUrlSchema.regex(/^[^?#@]+$/, 'must have no credentials, query or fragment').optional(),
  bearerToken: bearerTokenSchema.optional(),
  tokenUrl: secureUrlSchema.optional(),
  clientId: z.string().optional(),
  clientSecret: z.string().optional(),
  scope: z.string().optional(),
  remove: z.boolean().optional(),
});

function buildSource(options: z.output<typeof optionsSchema>): FhirSource {
  const { url: baseUrl, bearerToken, tokenUrl, clientId, clientSecret, scope } = options;
  if (!baseUrl) throw new ValidationError('Give --url, or --remove');
  if (bearerToken && !tokenUrl)
    return { baseUrl, authorization: { type: 'bearer', token: bearerToken } };
  if (tokenUrl && clientId && clientSecret && !bearerToken) {
    return { baseUrl, authorization: { type: 'oauth', tokenUrl, clientId, clientSecret, scope } };
  }
  throw new ValidationError(
    'Give either --bearer-token, or --token-url with --client-id and --client-secret',
  );
}

export const setFhirSourceCommand = new Command('set-fhir-source')
  .description("Set the FHIR R4 server from which an agency's directory is pulled every hour")
  .requiredOption('--agency-id <id>', 'id from list-agencies')
  .option('--url <url>', 'FHIR base URL')
  .addOption(new Option('--bearer-token <token>', 'static access token').env('FHIR_BEARER_TOKEN'))
  .option('--token-url <url>', 'OAuth token endpoint, for client credentials')
  .option('--client-id <id>', 'OAuth client id')
  .addOption(
    new Option('--client-secret <secret>', 'OAuth client secret').env('FHIR_CLIENT_SECRET'),
  )
  .option('--scope <scope>', 'OAuth scope, such as "system/*.read"')
  .addOption(new Option('--remove', 'stop pulling; synced people stay').conflicts('url'))
  .action(
    createCommandAction(optionsSchema, async (dependencies, options) => {
      const source = options.remove ? null : buildSource(options);
      const scope = await getOperatorScope(dependencies, options.agencyId);
      await runAgencyTransaction(scope, async (context) => {
        await setFhirSource(context, source);
        await enqueueDuePull(context);
      });
      return source
        ? `Set the FHIR source of ${scope.agency.name} and queued the first pull`
        : `Removed the FHIR source of ${scope.agency.name}`;
    }),
  );
