import { clinicalRoutes } from '@hearthline/contracts/clinical/routes';
import { handleRoute } from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { acknowledgeAlert } from './alerts/acknowledge';
import { listAlerts } from './alerts/alert-queries';
import { getAlertSummary } from './alerts/summary';
import { listCareMetrics, setMetricTarget } from './metrics/care-metrics';
import { createNote } from './notes/create-note';
import { viewNote } from './notes/note-detail';
import { getNoteCounts, listNotes } from './notes/note-list';
import { overrideScore, retryAllScoring, retryScoring, reviewNote } from './notes/review';
import { resumeScoringJob, scoreBacklogJob, scoreNoteJob } from './scoring/jobs';
import { getThresholdSettings, setAgencyThresholds, setClientThresholds } from './thresholds';

export const clinicalModule: ServerModule = {
  routeHandlers: [
    handleRoute(clinicalRoutes.listNotes, (context, { query }) => listNotes(context, query)),
    handleRoute(clinicalRoutes.getNoteCounts, getNoteCounts),
    handleRoute(clinicalRoutes.createNote, (context, { body }) => createNote(context, body)),
    handleRoute(clinicalRoutes.getNote, (context, { params }) => viewNote(context, params.id)),
    handleRoute(clinicalRoutes.reviewNote, (context, { params }) => reviewNote(context, params.id)),
    handleRoute(clinicalRoutes.overrideScore, (context, { params, body }) =>
      overrideScore(context, params.id, body),
    ),
    handleRoute(clinicalRoutes.retryScoring, (context, { params }) =>
      retryScoring(context, params.id),
    ),
    handleRoute(clinicalRoutes.retryAllScoring, retryAllScoring),
    handleRoute(clinicalRoutes.listAlerts, (context, { query }) => listAlerts(context, query)),
    handleRoute(clinicalRoutes.getAlertSummary, getAlertSummary),
    handleRoute(clinicalRoutes.acknowledgeAlert, (context, { params, body }) =>
      acknowledgeAlert(context, params.id, body),
    ),
    handleRoute(clinicalRoutes.listCareMetrics, async (context) => ({
      items: await listCareMetrics(context),
      nextCursor: null,
    })),
    handleRoute(clinicalRoutes.setMetricTarget, (context, { params, body }) =>
      setMetricTarget(context, params.key, body.target),
    ),
    handleRoute(clinicalRoutes.getThresholds, getThresholdSettings),
    handleRoute(clinicalRoutes.setAgencyThresholds, (context, { body }) =>
      setAgencyThresholds(context, body),
    ),
    handleRoute(clinicalRoutes.setClientThresholds, (context, { params, body }) =>
      setClientThresholds(context, params.id, body),
    ),
  ],
  jobs: [scoreNoteJob, scoreBacklogJob],
  scheduledJobs: [resumeScoringJob],
};
