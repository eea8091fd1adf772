export { EmployeeScreen as default } from '../../../src/screens/directory/EmployeeScreen';
