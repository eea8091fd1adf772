export { RenewCredentialScreen as default } from '../../../../src/screens/credentials/CredentialFormScreens';
