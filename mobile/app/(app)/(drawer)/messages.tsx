export { ConversationListScreen as default } from '../../../src/screens/messaging/ConversationListScreen';
