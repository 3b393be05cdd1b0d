export { SchoolScreen as default } from '../../features/school/school-screen';
