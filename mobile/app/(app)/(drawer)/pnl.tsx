export { PnlScreen as default } from '../../../src/screens/finance/PnlScreen';
