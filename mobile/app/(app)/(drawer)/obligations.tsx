export { ObligationListScreen as default } from '../../../src/screens/compliance/obligations/ObligationListScreen';
