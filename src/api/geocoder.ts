import { z } from 'zod';

import { type Bbl, type Bin, bblSchema, parseBin } from '../domain/bbl';
import { type Coordinates, toCityCoordinates } from '../domain/coordinates';
import type { Endpoints } from './endpoints';
import type { HttpClient, RequestPolicy } from './http-client';
import { RequestError } from './request-error';

/** One spelling of one address. The service ranks unrelated buildings too, so callers must verify it. */
export interface GeocoderResult {
  bbl: Bbl;
  bin: Bin | null;
  /** The house number and street, or the name of a place, in upper case. */
  name: string;
  /** Null for a named place, such as a park. */
  houseNumber: string | null;
  street: string;
  zip: string | null;
  neighborhood: string | undefined;
  coordinates: Coordinates | null;
}

/** Each method rejects with a `RequestError`, or with an `AbortError` when `signal` aborts. */
export interface Geocoder {
  /** For complete input. */
  search(text: string, signal?: AbortSignal): Promise<GeocoderResult[]>;
  /** For partly typed input. */
  autocomplete(text: string, signal?: AbortSignal): Promise<GeocoderResult[]>;
  /** Returns the addresses around `coordinates`, nearest first. */
  reverse(coordinates: Coordinates, signal?: AbortSignal): Promise<GeocoderResult[]>;
}

export interface GeocoderOptions {
  http: HttpClient;
  endpoints: Endpoints;
  policy: RequestPolicy;
}

/** A building appears once per spelling of its street, so a short list can hold only one or two buildings. */
const RESULT_COUNT = '20';
const REVERSE_RADIUS_KILOMETERS = '0.25';

// These requests block the search box, so they get shorter retry delays than portal queries.
const MAX_RETRY_DELAYS_MS = [250, 500];

const featureSchema = z
  .object({
    geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
    properties: z.object({
      name: z.string(),
      housenumber: z.string().nullish(),
      street: z.string().nullish(),
      postalcode: z.string().nullish(),
      neighbourhood: z.string().nullish(),
      addendum: z.object({ pad: z.object({ bbl: bblSchema, bin: z.string().nullish() }) }),
    }),
  })
  .transform(({ geometry, properties }): GeocoderResult => {
    const [lon, lat] = geometry.coordinates;
    return {
      bbl: properties.addendum.pad.bbl,
      bin: parseBin(properties.addendum.pad.bin),
      name: properties.name,
      houseNumber: properties.housenumber || null,
      street: properties.street ?? properties.name,
      zip: properties.postalcode || null,
      // A name that two boroughs share carries its borough: "Bay Terrace, Staten Island".
      neighborhood: properties.neighbourhood?.split(',')[0] || undefined,
      coordinates: toCityCoordinates(lat, lon),
    };
  });

/** A feature without an addendum is an administrative area, which is no match. */
const areaFeatureSchema = z.object({ properties: z.object({ addendum: z.undefined().optional() }) });

const responseSchema = z.object({ features: z.array(z.unknown()) });

function parseResults(url: string, body: unknown): GeocoderResult[] {
  const features = responseSchema.safeParse(body).data?.features;
  if (!features) throw new RequestError('malformed', `GET ${url} returned a body without a features array`);

  const addressFeatures = features.filter((feature) => !areaFeatureSchema.safeParse(feature).success);
  const results = addressFeatures.flatMap((feature) => featureSchema.safeParse(feature).data ?? []);
  if (results.length === 0 && addressFeatures.length > 0) {
    throw new RequestError(
      'malformed',
      `GET ${url} returned ${addressFeatures.length} features, all unreadable`,
    );
  }
  return results;
}

export function createGeocoder({ http, endpoints, policy }: GeocoderOptions): Geocoder {
  const timeoutMs = policy.geocoderTimeoutMs;
  const retryDelaysMs = MAX_RETRY_DELAYS_MS.slice(0, policy.retryDelaysMs.length).map((maxDelayMs, index) =>
    Math.min(maxDelayMs, policy.retryDelaysMs[index] ?? maxDelayMs),
  );

  async function fetchResults(path: string, query: Record<string, string>, signal?: AbortSignal) {
    const url = `${endpoints.geoSearch}/${path}`;
    const { body } = await http.fetchJson({ url, query, signal, timeoutMs, retryDelaysMs });
    return parseResults(url, body);
  }

  return {
    search: (text, signal) => fetchResults('search', { text, size: RESULT_COUNT }, signal),
    autocomplete: (text, signal) => fetchResults('autocomplete', { text }, signal),
    reverse: ({ lat, lon }, signal) =>
      fetchResults(
        'reverse',
        {
          'point.lat': String(lat),
          'point.lon': String(lon),
          'boundary.circle.radius': REVERSE_RADIUS_KILOMETERS,
          size: RESULT_COUNT,
        },
        signal,
      ),
  };
}
