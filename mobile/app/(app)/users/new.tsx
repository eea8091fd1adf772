export { InviteUserScreen as default } from '../../../src/screens/users/InviteUserScreen';
