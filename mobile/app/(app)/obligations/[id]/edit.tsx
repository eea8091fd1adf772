export { EditObligationScreen as default } from '../../../../src/screens/compliance/obligations/EditObligationScreen';
