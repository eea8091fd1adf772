export { RevenueScreen as default } from '../../../src/screens/finance/RevenueScreen';
