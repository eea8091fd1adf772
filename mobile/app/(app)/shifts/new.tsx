export { AddShiftScreen as default } from '../../../src/screens/scheduling/actions/AddShiftScreen';
