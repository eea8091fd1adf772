export { PolicyVersionScreen as default } from '../../../../../src/screens/compliance/policies/PolicyVersionScreen';
