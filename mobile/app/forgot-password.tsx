export { ForgotPasswordScreen as default } from '../src/screens/auth/ForgotPasswordScreen';
