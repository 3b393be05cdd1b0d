import type { FakeCity } from '../fakes/fake-city';

/** Returns `city` with `mapBody` applied to the JSON body of each response. */
export function mapResponseBodies(city: FakeCity, mapBody: (body) => unknown): FakeCity {
  return {
    ...city,
    async fetch(input, init) {
      const response = await city.fetch(input, init);
      const { status, headers } = response;
      return new Response(JSON.stringify(mapBody(await response.json())), { status, headers });
    },
  };
}
