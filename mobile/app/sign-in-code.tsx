export { SignInCodeScreen as default } from '../src/screens/auth/SignInCodeScreen';
