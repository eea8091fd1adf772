export { RequirementDetailScreen as default } from '../../../../src/screens/compliance/requirements/RequirementDetailScreen';
