export { NoteListScreen as default } from '../../../src/screens/clinical/NoteListScreen';
