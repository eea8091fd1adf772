export { ObligationDetailScreen as default } from '../../../../src/screens/compliance/obligations/ObligationDetailScreen';
