export { ProjectionScreen as default } from '../../../src/screens/finance/ProjectionScreen';
