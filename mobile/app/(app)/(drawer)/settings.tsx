export { SettingsScreen as default } from '../../../src/screens/agencies/SettingsScreen';
