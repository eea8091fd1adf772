export { RequirementListScreen as default } from '../../../src/screens/compliance/requirements/RequirementListScreen';
