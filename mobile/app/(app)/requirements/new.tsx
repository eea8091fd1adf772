export { NewRequirementScreen as default } from '../../../src/screens/compliance/requirements/RequirementFormScreens';
