export const MAP_LAYERS = ['violations', 'requests', 'restaurants', 'schools', 'flood', 'crime'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export const GEOGRAPHIES = ['zip', 'precinct'] as const;
export type Geography = (typeof GEOGRAPHIES)[number];
