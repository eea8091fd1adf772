import { formatNumber } from '@hearthline/contracts/format';
import { z } from 'zod';
import { fetchJson, FhirSourceError } from './http';

export const MAX_PULL_MINUTES = 20;
const PAGE_SIZE = 200;
const MAX_PAGE_COUNT = 2000;
const MAX_RESOURCE_COUNT = 20_000;

/** What a server answers for a resource type that it lacks, or that the credentials do not cover. */
const UNSUPPORTED_TYPE_STATUSES = [400, 401, 403, 404, 405, 501];

export const bearerTokenSchema = z
  .string()
  .regex(/^[!-~]+$/, 'must be printable ASCII without spaces');

export type FhirAuthorization =
  | { type: 'bearer'; token: string }
  | { type: 'oauth'; tokenUrl: string; clientId: string; clientSecret: string; scope?: string };

export interface FhirSource {
  baseUrl: string;
  authorization: FhirAuthorization;
}

const resourceSchema = z.looseObject({ resourceType: z.string(), id: z.unknown().optional() });
export type FhirResource = z.infer<typeof resourceSchema>;

export interface FhirDirectory {
  patients: FhirResource[];
  practitioners: FhirResource[];
  practitionerRoles: FhirResource[];
}

const bundleSchema = z.object({
  resourceType: z.literal('Bundle'),
  link: z.array(z.object({ relation: z.string(), url: z.string() })).default([]),
  entry: z.array(z.object({ resource: resourceSchema.optional() })).default([]),
});

interface FhirSession {
  baseUrl: string;
  accessToken: string;
  /** Milliseconds since the epoch. */
  deadline: number;
}

async function fetchAccessToken(authorization: FhirAuthorization): Promise<string> {
  if (authorization.type === 'bearer') return authorization.token;

  const { tokenUrl, clientId, clientSecret, scope } = authorization;
  const credentials = btoa(`${encodeURIComponent(clientId)}:${encodeURIComponent(clientSecret)}`);
  const response = await fetchJson('Sign-in', new URL(tokenUrl), {
    method: 'POST',
    headers: { accept: 'application/json', authorization: `Basic ${credentials}` },
    body: new URLSearchParams({ grant_type: 'client_credentials', ...(scope && { scope }) }),
  });
  const { data } = z.object({ access_token: bearerTokenSchema }).safeParse(response);
  if (!data) throw new FhirSourceError('Sign-in: The source sent no access token.');
  return data.access_token;
}

/** The access token goes with every page, so a link to another origin is never followed. */
function resolveNextUrl(pageLabel: string, link: string, pageUrl: URL): URL {
  const nextUrl = URL.parse(link, pageUrl.href);
  if (nextUrl?.origin !== pageUrl.origin) {
    throw new FhirSourceError(
      `${pageLabel}: The link to the next page leaves the source’s address.`,
    );
  }
  return nextUrl;
}

async function fetchResources(
  { baseUrl, accessToken, deadline }: FhirSession,
  resourceType: string,
): Promise<FhirResource[]> {
  const headers = { accept: 'application/fhir+json', authorization: `Bearer ${accessToken}` };
  // A record that changes during paging can appear on two pages.
  const resourcesById = new Map<unknown, FhirResource>();
  const visitedUrls = new Set<string>();
  let url = new URL(`${baseUrl}/${resourceType}?_count=${PAGE_SIZE}`);

  while (!visitedUrls.has(url.href) && visitedUrls.size < MAX_PAGE_COUNT) {
    if (Date.now() > deadline)
      throw new FhirSourceError(`The sync took more than ${MAX_PULL_MINUTES} minutes.`);
    visitedUrls.add(url.href);
    const pageLabel = `${resourceType} page ${visitedUrls.size}`;
    const bundle = bundleSchema.safeParse(await fetchJson(pageLabel, url, { headers })).data;
    if (!bundle) throw new FhirSourceError(`${pageLabel}: The answer isn’t a FHIR bundle.`);

    for (const { resource } of bundle.entry) {
      if (resource?.resourceType === resourceType)
        resourcesById.set(resource.id ?? resource, resource);
    }
    if (resourcesById.size > MAX_RESOURCE_COUNT) {
      throw new FhirSourceError(
        `The source has more than ${formatNumber(MAX_RESOURCE_COUNT)} ${resourceType} records.`,
      );
    }
    const nextLink = bundle.link.find(({ relation }) => relation === 'next');
    if (!nextLink) return [...resourcesById.values()];
    url = resolveNextUrl(pageLabel, nextLink.url, url);
  }
  throw new FhirSourceError(`The source’s ${resourceType} pages never end.`);
}

async function fetchOptionalResources(
  session: FhirSession,
  resourceType: string,
): Promise<FhirResource[]> {
  try {
    return await fetchResources(session, resourceType);
  } catch (error) {
    if (error instanceof FhirSourceError && UNSUPPORTED_TYPE_STATUSES.includes(error.status ?? 0))
      return [];
    throw error;
  }
}

export async function fetchDirectory({
  baseUrl,
  authorization,
}: FhirSource): Promise<FhirDirectory> {
  const deadline = Date.now() + MAX_PULL_MINUTES * 60_000;
  const session = { baseUrl, deadline, accessToken: await fetchAccessToken(authorization) };
  return {
    patients: await fetchResources(session, 'Patient'),
    practitioners: await fetchResources(session, 'Practitioner'),
    practitionerRoles: await fetchOptionalResources(session, 'PractitionerRole'),
  };
}
