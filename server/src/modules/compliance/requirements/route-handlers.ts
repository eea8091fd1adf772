import { requirementRoutes } from '@hearthline/contracts/compliance/requirement-routes';
import { handleRoute } from '../../../infrastructure/http/route-handlers';
import { getRequirement, getRequirementSummary, listRequirements } from './queries';
import {
  adoptRequirements,
  createRequirement,
  deleteRequirement,
  setLicenseTypes,
  updateRequirement,
} from './service';

export const requirementRouteHandlers = [
  handleRoute(requirementRoutes.listRequirements, (context, { query }) =>
    listRequirements(context, query),
  ),
  handleRoute(requirementRoutes.getRequirementSummary, getRequirementSummary),
  handleRoute(requirementRoutes.getRequirement, (context, { params }) =>
    getRequirement(context, params.id),
  ),
  handleRoute(requirementRoutes.createRequirement, (context, { body }) =>
    createRequirement(context, body),
  ),
  handleRoute(requirementRoutes.updateRequirement, (context, { params, body }) =>
    updateRequirement(context, params.id, body),
  ),
  handleRoute(requirementRoutes.deleteRequirement, async (context, { params }) => {
    await deleteRequirement(context, params.id);
    return {};
  }),
  handleRoute(requirementRoutes.adoptRequirements, (context, { body }) =>
    adoptRequirements(context, body),
  ),
  handleRoute(requirementRoutes.setLicenseTypes, (context, { body }) =>
    setLicenseTypes(context, body.licenseTypes),
  ),
];
