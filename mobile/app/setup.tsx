export { SetupScreen as default } from '../src/screens/auth/SetupScreen';
