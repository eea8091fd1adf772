export { AvailabilityEditorScreen as default } from '../../../src/screens/scheduling/availability/AvailabilityEditorScreen';
