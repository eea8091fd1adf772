export { DrawerLayout as default } from '../../../src/components/navigation/DrawerLayout';
