export { EditVitalLimitsScreen as default } from '../../../src/screens/clinical/EditVitalLimitsScreen';
