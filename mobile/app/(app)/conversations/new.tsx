export { NewConversationScreen as default } from '../../../src/screens/messaging/NewConversationScreen';
