export { UserDetailScreen as default } from '../../../src/screens/users/UserDetailScreen';
