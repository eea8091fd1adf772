export { RequirementsScreen as default } from '../../src/screens/credentials/RequirementsScreen';
