import { credentialRoutes } from '@hearthline/contracts/credentials/routes';
import { handleRoute } from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { getCredentialDetail } from './credential-detail';
import { getCredentialSummary, listCredentials } from './credential-list';
import { listTypeOptions } from './credential-types';
import { createCredential, deleteCredential, updateCredential } from './credential-writes';
import { expiryAlertJob } from './expiry-alerts';
import { listRequirements, setRequirements } from './requirements';
import { reviewCredential } from './review';

export const credentialsModule: ServerModule = {
  routeHandlers: [
    handleRoute(credentialRoutes.listCredentials, (context, { query }) =>
      listCredentials(context, query),
    ),
    handleRoute(credentialRoutes.getSummary, getCredentialSummary),
    handleRoute(credentialRoutes.listTypes, async (context) => ({
      items: await listTypeOptions(context),
      nextCursor: null,
    })),
    handleRoute(credentialRoutes.getCredential, (context, { params }) =>
      getCredentialDetail(context, params.id),
    ),
    handleRoute(credentialRoutes.createCredential, (context, { body }) =>
      createCredential(context, body),
    ),
    handleRoute(credentialRoutes.updateCredential, (context, { params, body }) =>
      updateCredential(context, params.id, body),
    ),
    handleRoute(credentialRoutes.deleteCredential, async (context, { params }) => {
      await deleteCredential(context, params.id);
      return {};
    }),
    handleRoute(credentialRoutes.approveCredential, (context, { params }) =>
      reviewCredential(context, params.id, { approval: 'approved' }),
    ),
    handleRoute(credentialRoutes.rejectCredential, (context, { params, body }) =>
      reviewCredential(context, params.id, { approval: 'rejected', reason: body.reason }),
    ),
    handleRoute(credentialRoutes.listRequirements, async (context) => ({
      items: await listRequirements(context),
      nextCursor: null,
    })),
    handleRoute(credentialRoutes.setRequirements, (context, { body }) =>
      setRequirements(context, body),
    ),
  ],
  scheduledJobs: [expiryAlertJob],
};
