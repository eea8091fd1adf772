export { LicenseTypesScreen as default } from '../../src/screens/compliance/requirements/LicenseTypesScreen';
