export { redirectSystemPath } from '../features/lookup/system-path';
