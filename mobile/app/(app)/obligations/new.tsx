export { NewObligationScreen as default } from '../../../src/screens/compliance/obligations/NewObligationScreen';
