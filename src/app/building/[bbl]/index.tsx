export { BuildingReportScreen as default } from '../../../features/report/building-report-screen';
