export { DataSourcesScreen as default } from '../features/settings/data-sources-screen';
