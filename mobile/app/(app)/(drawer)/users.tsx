export { UserListScreen as default } from '../../../src/screens/users/UserListScreen';
