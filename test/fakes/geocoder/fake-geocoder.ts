import { BOROUGHS } from '../../../src/domain/bbl';
import { computeDistanceMeters } from '../../../src/domain/coordinates';
import { findZipArea } from '../../../src/domain/geo/areas';
import type { CityDatabase } from '../database';
import { createJsonResponse, type ServiceResponse } from '../service-response';
import { createAddressIndex, type GeocoderAddress } from './address-index';
import { rankAddresses } from './address-ranking';
import { isGenericToken, parseSearchText } from './search-text';

/** No real tax block has a number this high. */
const FIRST_SAMPLE_BLOCK = 20_000;

export type GeocoderEndpoint = 'search' | 'autocomplete' | 'reverse';

export interface FakeGeocoder {
  addAddress(address: GeocoderAddress): void;
  handleQuery(endpoint: GeocoderEndpoint, parameters: URLSearchParams): Promise<ServiceResponse>;
}

const DEFAULT_SIZE = 10;
const MAX_SIZE = 40;
const MAX_TEXT_LENGTH = 140;
const DEFAULT_RADIUS_KM = 1;
const MAX_RADIUS_KM = 5;

/** The real directory lists a building once per spelling of its street, such as BERGEN and BERGAN. */
function insertAliasOfFirst(addresses: GeocoderAddress[]): GeocoderAddress[] {
  const [first, ...others] = addresses;
  if (!first) return [];
  const street = first.street.replace(/[A-Z]{5,}/g, (word) =>
    isGenericToken(word)
      ? word
      : word.replace(/[AEIOU](?=[^AEIOU]*$)/, (vowel) => (vowel === 'A' ? 'E' : 'A')),
  );
  return street === first.street ? addresses : [first, { ...first, street }, ...others];
}

function createFeature(
  { houseNumber, street, bbl, bin, zip, lat, lon }: GeocoderAddress,
  matchProperties: object,
) {
  const name = `${houseNumber} ${street}`.trim();
  const borough = BOROUGHS[Number(bbl[0]) - 1];
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: {
      id: bbl,
      gid: `nycpad:venue:${bbl}`,
      layer: 'venue',
      source: 'nycpad',
      name,
      housenumber: houseNumber || undefined,
      street,
      postalcode: zip,
      ...matchProperties,
      accuracy: 'point',
      region_a: 'NY',
      locality: 'New York',
      borough,
      // PLUTO has no neighborhood names, and a guess from the ZIP code could be wrong for a real lot.
      neighbourhood:
        Number(bbl.slice(1, 6)) >= FIRST_SAMPLE_BLOCK ? findZipArea(zip)?.neighborhoods[0] : undefined,
      label: `${name}, ${borough === 'Manhattan' ? 'New York' : borough}, NY, USA`,
      addendum: { pad: { bbl, bin, version: '26c' } },
    },
  };
}

function createCollectionResponse(query: object, features: object[], error?: string): ServiceResponse {
  return createJsonResponse(error ? 400 : 200, {
    geocoding: { version: '0.2', query, errors: error && [error] },
    type: 'FeatureCollection',
    features,
  });
}

/** Serves NYC GeoSearch v2 requests from the PLUTO table. */
export function createFakeGeocoder(database: CityDatabase): FakeGeocoder {
  const index = createAddressIndex(database);

  async function handleTextQuery(mode: 'search' | 'autocomplete', parameters: URLSearchParams, size: number) {
    const text = (parameters.get('text') ?? '').trim().slice(0, MAX_TEXT_LENGTH);
    if (!text) return createCollectionResponse({ size }, [], "invalid param 'text': text length, must be >0");
    const input = parseSearchText(text);
    const hasWords = input.houseNumber !== null || input.streetTokens.length > 0;
    const addresses = hasWords ? insertAliasOfFirst(await rankAddresses(index, input, mode)) : [];
    // A search reports the same confidence for right and wrong results.
    const matchProperties = mode === 'search' ? { confidence: 0.8, match_type: 'fallback' } : {};
    const parsedText = {
      housenumber: input.houseNumber ?? undefined,
      street: input.streetText || undefined,
      postcode: input.zip ?? undefined,
    };
    const features = addresses.slice(0, size).map((address) => createFeature(address, matchProperties));
    return createCollectionResponse({ text, size, parser: 'pelias', parsed_text: parsedText }, features);
  }

  async function handleReverseQuery(parameters: URLSearchParams, size: number) {
    const lat = Number.parseFloat(parameters.get('point.lat') ?? '');
    const lon = Number.parseFloat(parameters.get('point.lon') ?? '');
    if (!Number.isFinite(lat + lon)) return createCollectionResponse({ size }, [], "missing param 'point'");
    const radiusKm = Math.min(
      Number(parameters.get('boundary.circle.radius')) || DEFAULT_RADIUS_KM,
      MAX_RADIUS_KM,
    );
    const computeDistanceKm = (address: GeocoderAddress) =>
      computeDistanceMeters({ lat, lon }, address) / 1_000;
    const addresses = (await index.findNearby({ lat, lon }, size))
      .filter((address) => computeDistanceKm(address) <= radiusKm)
      .sort((first, second) => computeDistanceKm(first) - computeDistanceKm(second));
    const features = insertAliasOfFirst(addresses)
      .slice(0, size)
      .map((address) =>
        createFeature(address, { confidence: 0.8, distance: Number(computeDistanceKm(address).toFixed(3)) }),
      );
    return createCollectionResponse({ size, 'point.lat': lat, 'point.lon': lon }, features);
  }

  return {
    addAddress: index.addAddress,
    handleQuery(endpoint, parameters) {
      const requestedSize = Number.parseInt(parameters.get('size') ?? '', 10);
      const size = requestedSize > 0 ? Math.min(requestedSize, MAX_SIZE) : DEFAULT_SIZE;
      return endpoint === 'reverse'
        ? handleReverseQuery(parameters, size)
        : handleTextQuery(endpoint, parameters, size);
    },
  };
}
