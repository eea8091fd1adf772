export { DirectoryScreen as default } from '../../../src/screens/directory/DirectoryScreen';
