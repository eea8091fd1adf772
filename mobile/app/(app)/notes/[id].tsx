export { NoteDetailScreen as default } from '../../../src/screens/clinical/NoteDetailScreen';
