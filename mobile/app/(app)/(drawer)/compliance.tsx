export { DashboardScreen as default } from '../../../src/screens/compliance/dashboard/DashboardScreen';
