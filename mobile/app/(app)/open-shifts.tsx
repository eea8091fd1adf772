export { OpenShiftsScreen as default } from '../../src/screens/scheduling/OpenShiftsScreen';
