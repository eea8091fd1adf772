export { ImportRunScreen as default } from '../../../../src/screens/sync/ImportRunScreen';
