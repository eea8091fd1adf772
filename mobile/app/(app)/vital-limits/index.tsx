export { VitalLimitsScreen as default } from '../../../src/screens/clinical/VitalLimitsScreen';
