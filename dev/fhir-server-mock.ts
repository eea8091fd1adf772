import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { FhirResource } from '@hearthline/server/modules/sync/fhir/client';

export const FHIR_CLIENT_CREDENTIALS = { clientId: 'hearthline', clientSecret: 'loopback-secret' };

interface MockResponse {
  status: number;
  headers?: OutgoingHttpHeaders;
  body?: string;
}

interface FhirServerMock {
  baseUrl: string;
  tokenUrl: string;
  accessToken: string;
  requestUrls: URL[];
  close(): void;
}

interface MockOptions {
  pageSize?: number;
  /** Answers in place of the server, unless it returns undefined. */
  interceptRequest?(url: URL): Promise<MockResponse | undefined> | MockResponse | undefined;
}

function createSearchPage(url: URL, resources: FhirResource[], pageSize: number): MockResponse {
  const matches = resources.filter(({ resourceType }) => url.pathname === `/fhir/${resourceType}`);
  const offset = Number(url.searchParams.get('offset'));
  const nextOffset = offset + pageSize;
  const nextLink = { relation: 'next', url: new URL(`?offset=${nextOffset}`, url).href };
  const bundle = {
    resourceType: 'Bundle',
    type: 'searchset',
    link: nextOffset < matches.length ? [nextLink] : undefined,
    entry: matches.slice(offset, nextOffset).map((resource) => ({ resource })),
  };
  return { status: 200, body: JSON.stringify(bundle) };
}

/** A loopback FHIR R4 server with paged searches and OAuth client credentials. It keeps no process alive. */
export async function startFhirServerMock(
  resources: FhirResource[],
  { pageSize = 20, interceptRequest }: MockOptions = {},
): Promise<FhirServerMock> {
  const accessToken = randomUUID();
  const requestUrls: URL[] = [];

  async function createResponse(request: IncomingMessage, url: URL): Promise<MockResponse> {
    const { authorization } = request.headers;
    if (url.pathname !== '/token') {
      return authorization === `Bearer ${accessToken}`
        ? createSearchPage(url, resources, pageSize)
        : { status: 401 };
    }
    const { clientId, clientSecret } = FHIR_CLIENT_CREDENTIALS;
    const isAuthorized =
      authorization === `Basic ${btoa(`${clientId}:${clientSecret}`)}` &&
      new URLSearchParams(await text(request)).get('grant_type') === 'client_credentials';
    return isAuthorized
      ? { status: 200, body: JSON.stringify({ access_token: accessToken }) }
      : { status: 401 };
  }

  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
    requestUrls.push(url);
    const { status, headers, body } =
      (await interceptRequest?.(url)) ?? (await createResponse(request, url));
    response.writeHead(status, { connection: 'close', ...headers }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  server.unref();

  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    baseUrl: `${origin}/fhir`,
    tokenUrl: `${origin}/token`,
    accessToken,
    requestUrls,
    close: () => server.close().closeAllConnections(),
  };
}
