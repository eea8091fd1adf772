import { fileRoutes } from '@hearthline/contracts/files/routes';
import { handleRouteWithoutTransaction } from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { deleteUnattachedFiles } from './attachments';
import { openDownload } from './downloads';
import { receiveUpload } from './uploads';

export const filesModule: ServerModule = {
  routeHandlers: [
    handleRouteWithoutTransaction(fileRoutes.uploadFile, (scope, { request }) =>
      receiveUpload(scope, request),
    ),
    handleRouteWithoutTransaction(fileRoutes.downloadFile, (scope, { params, reply }) =>
      openDownload(scope, params.id, reply),
    ),
  ],
  scheduledJobs: [
    { name: 'delete_unattached_files', schedule: '23 * * * *', run: deleteUnattachedFiles },
  ],
};
