import { toCityCoordinates, type Coordinates } from '../../domain/coordinates';
import { GEOGRAPHIES, MAP_LAYERS, type Geography, type MapLayer } from '../../domain/maps/map-layers';

export interface MapParameters {
  layer: MapLayer;
  geography: Geography;
  /** The area that a link asks to zoom to. */
  area: string | null;
  pin: Coordinates | null;
  pinLabel: string | null;
  /** The area that the user tapped, which replaces the link's, or `NO_SELECTION`. It does not move the camera. */
  selection: string | null;
}

export const NO_SELECTION = 'none';

const MAX_PIN_LABEL_LENGTH = 80;

function readText(value: unknown): string | null {
  return typeof value === 'string' ? value.trim() || null : null;
}

/** Reads the parameters of `getMapPath` and `getRankedListPath`. An invalid value has its default. */
export function parseMapParameters(parameters: Record<string, unknown>): MapParameters {
  const [lat = null, lon = null] = readText(parameters.pin)?.split(',').map(Number) ?? [];
  return {
    layer: MAP_LAYERS.find((layer) => layer === parameters.layer) ?? 'violations',
    geography: GEOGRAPHIES.find((geography) => geography === parameters.geography) ?? 'zip',
    area: readText(parameters.area),
    pin: toCityCoordinates(lat, lon),
    pinLabel: readText(parameters.pinLabel)?.slice(0, MAX_PIN_LABEL_LENGTH) ?? null,
    selection: readText(parameters.selection),
  };
}
