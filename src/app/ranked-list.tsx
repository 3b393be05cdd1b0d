export { RankedListScreen as default } from '../features/maps/ranked-list-screen';
