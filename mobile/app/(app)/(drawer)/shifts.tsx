export { ShiftListScreen as default } from '../../../src/screens/scheduling/ShiftListScreen';
