import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import type { FakeCity } from '../../test/fakes/fake-city';
import { createControlRoutes } from './control-routes';

export interface FakeCityServer {
  url: string;
  close(): Promise<void>;
}

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Content-Type, X-App-Token',
};

/** Room for a query with several hundred ids; Node's default is 16 KB. */
const MAX_HEADER_BYTES = 64 * 1024;

/** Serves `city` over HTTP. With `port` 0, the system chooses a free port. */
export async function startFakeCityServer(
  city: FakeCity,
  { port, host = '127.0.0.1' }: { port: number; host?: string },
): Promise<FakeCityServer> {
  const controlRoutes = createControlRoutes(city);

  async function getResponse(request: IncomingMessage, signal: AbortSignal): Promise<Response> {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204 });
    const controlRoute = controlRoutes[`${request.method} ${request.url}`];
    if (!controlRoute) {
      const appToken = request.headers['x-app-token'];
      const headers = typeof appToken === 'string' ? { 'X-App-Token': appToken } : undefined;
      return city.fetch(`http://localhost${request.url}`, { headers, signal });
    }
    try {
      const body: unknown = JSON.parse((await readText(request)) || '{}');
      return Response.json((await controlRoute(body)) ?? {});
    } catch (error) {
      return Response.json({ error: String(error) }, { status: 400 });
    }
  }

  async function handleRequest(request: IncomingMessage, serverResponse: ServerResponse): Promise<void> {
    const abortController = new AbortController();
    serverResponse.on('close', () => abortController.abort());
    const response = await getResponse(request, abortController.signal);
    serverResponse.writeHead(response.status, {
      ...Object.fromEntries(response.headers),
      ...CORS_HEADERS,
      // With Last-Modified alone, a browser would cache the response and miss inserted rows.
      'Cache-Control': 'no-store',
    });
    serverResponse.end(await response.text());
  }

  const server = createServer({ maxHeaderSize: MAX_HEADER_BYTES }, (request, response) => {
    // The fake city rejects to simulate a network failure, which a client sees as a closed socket.
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(port, host), 'listening');
  const address = server.address();

  return {
    url: `http://${host}:${typeof address === 'object' && address ? address.port : port}`,
    async close() {
      const closing = once(server.close(), 'close');
      server.closeAllConnections();
      await closing;
    },
  };
}
