export { PolicyHistoryScreen as default } from '../../../../../src/screens/compliance/policies/PolicyHistoryScreen';
