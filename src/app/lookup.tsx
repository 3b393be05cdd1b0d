export { LookupScreen as default } from '../features/lookup/lookup-screen';
