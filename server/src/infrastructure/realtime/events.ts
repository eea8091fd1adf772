import type { Agency } from '@hearthline/contracts/agencies/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { DefaultEventsMap, Socket } from 'socket.io';
import type { AgencyContext, UserPrincipal } from '../context';
import type { Dependencies } from '../dependencies';

export const EVENT_CHANNEL = 'hearthline_events';

/** More ids would not fit in a NOTIFY payload. */
export const MAX_EVENT_ID_COUNT = 150;

export type UserSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  UserPrincipal
>;

export interface EventDelivery {
  dependencies: Dependencies;
  agency: Agency;
  /**
   * This process's sockets of the agency, or of `userIds` only. Their sessions are checked first:
   * a socket whose session has ended is closed, and the others have current `data`. The check skips
   * `validSessionIds`, which the event's own transaction has checked.
   */
  getAuthenticatedSockets(
    userIds?: readonly string[],
    validSessionIds?: readonly string[],
  ): Promise<UserSocket[]>;
}

export interface Emission {
  socket: UserSocket;
  eventName: string;
  payload: unknown;
}

/** Delivered after commit by each process that has a socket of the agency, in commit order. */
export interface ServerEvent<Payload = never> {
  name: string;
  /** Runs concurrently with that of other events; only the emitting waits for earlier events. */
  listEmissions(delivery: EventDelivery, payload: Payload): Promise<Emission[]>;
}

export interface EventEnvelope {
  name: string;
  agencyId: string;
  payload: unknown;
}

/** `publishEvent` as a SQL expression, for a JSON `payload` that its statement computes. */
export function buildEventNotification<Payload>(
  event: ServerEvent<Payload>,
  payload: RawBuilder<Payload>,
): RawBuilder<void> {
  const envelope = sql<EventEnvelope>`json_build_object(
    'name', ${sql.lit(event.name)}, 'agencyId', current_agency_id(), 'payload', ${payload}
  )`;
  return sql`pg_notify(${sql.lit(EVENT_CHANNEL)}, ${envelope}::text)`;
}

/** `payload` passes through NOTIFY as it is: only ids and encrypted values, under 8,000 bytes. */
export function publishEvent<Payload>(
  context: AgencyContext,
  event: ServerEvent<Payload>,
  payload: Payload,
): void {
  const notification = buildEventNotification(
    event,
    sql<Payload>`${JSON.stringify(payload)}::json`,
  );
  context.queueStatement(sql`select ${notification}`.compile(context.database));
}
