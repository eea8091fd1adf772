export { ImportScreen as default } from '../../../src/screens/sync/ImportScreen';
