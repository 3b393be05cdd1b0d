export { MapScreen as default } from '../../features/maps/map-screen';
