export { CareMetricsScreen as default } from '../../../src/screens/clinical/CareMetricsScreen';
