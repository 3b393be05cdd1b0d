export { LandlordScreen as default } from '../features/landlord/landlord-screen';
