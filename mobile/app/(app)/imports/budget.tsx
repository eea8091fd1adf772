export { BudgetImportScreen as default } from '../../../src/screens/finance/StatementImportScreen';
