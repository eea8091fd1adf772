export { ShiftQueueScreen as default } from '../../../src/screens/scheduling/queue/ShiftQueueScreen';
