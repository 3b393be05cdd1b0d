export { RestaurantScreen as default } from '../../features/restaurant/restaurant-screen';
