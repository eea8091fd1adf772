import type { RouteDefinition } from '@hearthline/contracts/routes';
import type { AgencyScope, Principal, UserPrincipal } from './context';
import type { Dependencies } from './dependencies';
import type { RouteHandler } from './http/route-handlers';
import type { Job, ScheduledJob } from './jobs/jobs';
import type { ServerEvent, UserSocket } from './realtime/events';

/** What a module contributes to the server. */
export interface ServerModule {
  routeHandlers: RouteHandler[];
  jobs?: Job[];
  scheduledJobs?: ScheduledJob[];
  events?: ServerEvent[];
  registerSocketHandlers?(socket: UserSocket, dependencies: Dependencies): void;
}

/** Implemented by the auth module; infrastructure imports no module. */
export interface Authenticator {
  /** Accepts a session token, or an API key where `route.acceptsApiKey` is set. */
  authenticateRequest(
    dependencies: Dependencies,
    token: string,
    route: RouteDefinition,
  ): Promise<Principal | undefined>;
  authenticateSocket(dependencies: Dependencies, token: string): Promise<UserPrincipal | undefined>;
  /** The principals of those sessions that are still valid, by session id. */
  loadSessionPrincipals(
    dependencies: Dependencies,
    sessionIds: string[],
  ): Promise<Map<string, UserPrincipal>>;
  recordAccessDenied(scope: AgencyScope, operationName: string): Promise<void>;
}
