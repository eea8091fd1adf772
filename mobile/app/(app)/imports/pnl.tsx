export { PnlImportScreen as default } from '../../../src/screens/finance/StatementImportScreen';
