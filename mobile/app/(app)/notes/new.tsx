export { NewNoteScreen as default } from '../../../src/screens/clinical/NewNoteScreen';
