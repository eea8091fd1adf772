export { ImportListScreen as default } from '../../../src/screens/sync/ImportListScreen';
