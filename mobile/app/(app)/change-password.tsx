export { ChangePasswordScreen as default } from '../../src/screens/account/ChangePasswordScreen';
