export { CredentialScreen as default } from '../../../src/screens/credentials/CredentialScreen';
