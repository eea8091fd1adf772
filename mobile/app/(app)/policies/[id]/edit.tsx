export { EditPolicyScreen as default } from '../../../../src/screens/compliance/policies/PolicyEditorScreens';
