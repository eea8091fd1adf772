import type { z } from 'zod';
import type { Permission } from './permissions';
import type { Resource } from './realtime';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  permission: Permission | 'public';
  acceptsApiKey?: true;
  /** The resources that a GET route reads or another route changes. The phone refetches by them. */
  resources: readonly Resource[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The text fields of a multipart request, which also has one part named `file`. */
  multipartFields?: z.ZodObject;
  /** Overrides the default limit of a JSON body. */
  maxBodyBytes?: number;
  /** The server generates a file before it responds, so a client uses its file transfer timeout. */
  generatesFile?: true;
  response: z.ZodType;
}

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}

type InputPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type RouteInput<Route extends RouteDefinition> = {
  [Part in InputPart & keyof Route]: z.input<Route[Part]>;
} & (Route extends { multipartFields: z.ZodObject } ? { formData: FormData } : unknown);

/** What a handler receives, after validation. */
export type ParsedRouteInput<Route extends RouteDefinition> = {
  [Part in InputPart & keyof Route]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends RouteDefinition> = z.output<Route['response']>;

type UrlValues = Record<string, string | number | boolean | undefined>;

export interface UntypedRouteInput {
  params?: UrlValues;
  query?: UrlValues;
  body?: unknown;
  formData?: FormData;
}

export function buildRoutePath(route: RouteDefinition, input: UntypedRouteInput): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(input.params?.[name] ?? ''),
  );
  const queryString = Object.entries(input.query ?? {})
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}
