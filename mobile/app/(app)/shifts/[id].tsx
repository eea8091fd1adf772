export { ShiftDetailScreen as default } from '../../../src/screens/scheduling/ShiftDetailScreen';
