export { AlertNotesScreen as default } from '../../../src/screens/clinical/AlertNotesScreen';
