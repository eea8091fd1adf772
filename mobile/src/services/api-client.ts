import {
  binaryResponseSchema,
  errorResponseSchema,
  type ErrorResponse,
} from '@hearthline/contracts/fields';
import {
  buildRoutePath,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
  type UntypedRouteInput,
} from '@hearthline/contracts/routes';
import { setServerReachable } from './connectivity';

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TRANSFER_TIMEOUT_MS = 180_000;

/** The server answered with a refusal. The message is in the user's words. */
export class ApiError extends Error {
  readonly code: string;
  readonly field: string | undefined;

  constructor(
    readonly status: number,
    { code, message, field }: ErrorResponse,
  ) {
    // A schema error starts with its field's name, which is for programmers.
    super(message.replace(`${field}: `, ''));
    this.code = code;
    this.field = field;
  }
}

/** The server did not answer in time, or something other than the server answered. */
export class ConnectionError extends Error {
  constructor() {
    super('Can’t reach Hearthline. Check your connection and try again.');
  }
}

/** Whether the same request can succeed later. */
export function isTransientError(error: Error | null): boolean {
  return error instanceof ConnectionError || (error instanceof ApiError && error.status >= 500);
}

export interface ApiClient {
  /** A route with `binaryResponseSchema` resolves to a `Uint8Array`. */
  sendRequest<Route extends RouteDefinition>(
    route: Route,
    input: RouteInput<Route>,
  ): Promise<RouteResponse<Route>>;
}

interface ApiClientOptions {
  apiUrl: string;
  getToken?(): Promise<string>;
  onSessionEnded?(): void;
}

export function createApiClient({ apiUrl, getToken, onSessionEnded }: ApiClientOptions): ApiClient {
  async function fetchResponse(
    route: RouteDefinition,
    input: UntypedRouteInput,
  ): Promise<{ response: Response; body: unknown }> {
    const token = await getToken?.();
    const isDownload = route.response === binaryResponseSchema;
    const abortController = new AbortController();
    const involvesFile = input.formData || isDownload || route.generatesFile;
    const timeoutMs = involvesFile ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await fetch(apiUrl + buildRoutePath(route, input), {
        method: route.method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(input.body !== undefined && { 'content-type': 'application/json' }),
        },
        body: input.formData ?? JSON.stringify(input.body),
        signal: abortController.signal,
      });
      const body: unknown =
        response.ok && isDownload
          ? new Uint8Array(await response.arrayBuffer())
          : await response.json();
      return { response, body };
    } catch {
      setServerReachable(false);
      throw new ConnectionError();
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async sendRequest<Route extends RouteDefinition>(route: Route, input: RouteInput<Route>) {
      const { response, body } = await fetchResponse(route, input as UntypedRouteInput);
      const errorResponse = response.ok ? undefined : errorResponseSchema.safeParse(body).data;
      setServerReachable(response.ok || errorResponse !== undefined);
      if (response.ok) return body as RouteResponse<Route>;

      if (!errorResponse) throw new ConnectionError();
      if (errorResponse.code === 'unauthenticated') onSessionEnded?.();
      throw new ApiError(response.status, errorResponse);
    },
  };
}
