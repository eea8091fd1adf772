export { AddMembersScreen as default } from '../../../../src/screens/messaging/AddMembersScreen';
