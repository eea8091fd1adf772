export { EditCredentialScreen as default } from '../../../../src/screens/credentials/CredentialFormScreens';
