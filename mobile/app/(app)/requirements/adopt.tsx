export { AdoptionScreen as default } from '../../../src/screens/compliance/requirements/AdoptionScreen';
