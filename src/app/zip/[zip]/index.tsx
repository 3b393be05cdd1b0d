export { ZipReportScreen as default } from '../../../features/report/zip-report-screen';
