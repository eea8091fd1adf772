export { AvailabilityScreen as default } from '../../../src/screens/scheduling/availability/AvailabilityScreen';
