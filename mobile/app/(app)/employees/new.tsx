export { NewEmployeeScreen as default } from '../../../src/screens/directory/EmployeeFormScreens';
