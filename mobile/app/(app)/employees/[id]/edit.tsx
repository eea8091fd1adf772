export { EditEmployeeScreen as default } from '../../../../src/screens/directory/EmployeeFormScreen';
