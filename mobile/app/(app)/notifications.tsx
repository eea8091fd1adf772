export { NotificationListScreen as default } from '../../src/screens/notifications/NotificationListScreen';
