export { PolicyScreen as default } from '../../../../src/screens/compliance/policies/PolicyScreen';
