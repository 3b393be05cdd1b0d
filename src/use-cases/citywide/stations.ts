import { fetchStations } from '../../api/datasets/subway-stations';
import type { Station } from '../../domain/surroundings/subway';
import type { Resource } from '../resources/resource';

export const STATIONS_RESOURCE: Resource<Station[]> = {
  key: 'stations',
  version: 1,
  scope: 'citywide',
  fetch: ({ portal }) => fetchStations(portal),
};
