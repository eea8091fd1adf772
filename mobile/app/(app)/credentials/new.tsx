export { NewCredentialScreen as default } from '../../../src/screens/credentials/CredentialFormScreens';
