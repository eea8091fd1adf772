export { NewPolicyScreen as default } from '../../../src/screens/compliance/policies/PolicyEditorScreens';
