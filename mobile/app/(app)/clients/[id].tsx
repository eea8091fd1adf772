export { ClientScreen as default } from '../../../src/screens/directory/ClientScreen';
