export { EditRequirementScreen as default } from '../../../../src/screens/compliance/requirements/RequirementFormScreens';
