export { GroupDetailsScreen as default } from '../../../../src/screens/messaging/GroupDetailsScreen';
