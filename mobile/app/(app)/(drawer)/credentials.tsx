export { CredentialListScreen as default } from '../../../src/screens/credentials/CredentialListScreen';
