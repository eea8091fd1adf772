export { EditEmployeeScreen as default } from '../../../../src/screens/directory/EmployeeFormScreens';
