export { AlertListScreen as default } from '../../../src/screens/clinical/AlertListScreen';
