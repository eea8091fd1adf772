export { PolicyListScreen as default } from '../../../src/screens/compliance/policies/PolicyListScreen';
