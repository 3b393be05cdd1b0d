/** The base URL of each service that the app queries. */
export interface Endpoints {
  cityPortal: string;
  statePortal: string;
  geoSearch: string;
  rainfallFlood: string;
}

export const LIVE_ENDPOINTS: Endpoints = {
  cityPortal: 'https://data.cityofnewyork.us',
  statePortal: 'https://data.ny.gov',
  geoSearch: 'https://geosearch.planninglabs.nyc/v2',
  rainfallFlood: 'https://services6.arcgis.com/yG5s3afENB5iO9fj/arcgis/rest/services',
};
