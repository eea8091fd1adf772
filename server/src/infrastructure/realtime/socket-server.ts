import type { Server as HttpServer } from 'node:http';
import type { Agency } from '@hearthline/contracts/agencies/schemas';
import { Server, type DefaultEventsMap } from 'socket.io';
import { iterateBatches } from '../batches';
import type { UserPrincipal } from '../context';
import type { Dependencies } from '../dependencies';
import type { Authenticator, ServerModule } from '../server-module';
import { resourceChangedEvent } from './changes';
import type { Emission, EventEnvelope, ServerEvent, UserSocket } from './events';
import { startEventListener } from './listener';

const SESSION_CHECK_INTERVAL_MS = 30_000;
// One query for all sockets would delay the messages that arrive while its result is parsed.
const SESSION_CHECK_BATCH_SIZE = 50;
const MAX_PACKET_BYTES = 256 * 1024;

interface SocketServer {
  close(): Promise<void>;
}

interface SocketServerOptions {
  httpServer: HttpServer;
  dependencies: Dependencies;
  authenticator: Authenticator;
  modules: ServerModule[];
}

export async function startSocketServer({
  httpServer,
  dependencies,
  authenticator,
  modules,
}: SocketServerOptions): Promise<SocketServer> {
  const { logger } = dependencies;
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, UserPrincipal>(
    httpServer,
    {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_PACKET_BYTES,
    },
  );
  const events: ServerEvent[] = [
    resourceChangedEvent,
    ...modules.flatMap((module) => module.events ?? []),
  ];
  const lastDeliveryByAgencyId = new Map<string, Promise<void>>();

  const listAllSockets = (): UserSocket[] => [...io.sockets.sockets.values()];

  /** Each socket is in the room of its agency's id and in that of its user's id. */
  function listRoomSockets(room: string): UserSocket[] {
    const socketIds = io.sockets.adapter.rooms.get(room) ?? [];
    return [...socketIds].flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
  }

  /** Closing the transport, unlike `disconnect()`, makes a phone reconnect and refetch. */
  function forceReconnect(sockets: UserSocket[]): void {
    for (const socket of sockets) socket.conn.close();
  }

  async function checkSessions(sockets: UserSocket[]): Promise<void> {
    if (sockets.length === 0) return;
    const sessionIds = sockets.map((socket) => socket.data.sessionId);
    const principals = await authenticator.loadSessionPrincipals(dependencies, sessionIds);
    for (const socket of sockets) {
      const principal = principals.get(socket.data.sessionId);
      if (principal) socket.data = principal;
      else socket.disconnect(true);
    }
  }

  async function listEmissions(agency: Agency, envelope: EventEnvelope): Promise<Emission[]> {
    async function getAuthenticatedSockets(
      userIds?: readonly string[],
      validSessionIds: readonly string[] = [],
    ): Promise<UserSocket[]> {
      const sockets = [...new Set(userIds ?? [agency.id])].flatMap(listRoomSockets);
      await checkSessions(sockets.filter(({ data }) => !validSessionIds.includes(data.sessionId)));
      return sockets.filter((socket) => socket.connected);
    }
    const delivery = { dependencies, agency, getAuthenticatedSockets };
    try {
      const event = events.find(({ name }) => name === envelope.name);
      return (await event?.listEmissions(delivery, envelope.payload as never)) ?? [];
    } catch (error) {
      logger.error({ err: error, event: envelope.name }, 'event delivery failed');
      forceReconnect(listRoomSockets(agency.id));
      return [];
    }
  }

  /** Undefined when this process has no socket of the agency. */
  function findConnectedAgency(agencyId: string): Agency | undefined {
    const [socketId = ''] = io.sockets.adapter.rooms.get(agencyId) ?? [];
    return io.sockets.sockets.get(socketId)?.data.agency;
  }

  async function deliverEvent(agency: Agency, envelope: EventEnvelope): Promise<void> {
    const previousDelivery = lastDeliveryByAgencyId.get(agency.id);
    const emissions = await listEmissions(agency, envelope);
    await previousDelivery;
    for (const { socket, eventName, payload } of emissions) socket.emit(eventName, payload);
  }

  const listener = await startEventListener(dependencies, {
    onEvent(envelope) {
      const agency = findConnectedAgency(envelope.agencyId);
      if (agency) lastDeliveryByAgencyId.set(agency.id, deliverEvent(agency, envelope));
    },
    onDisconnect: () => forceReconnect(listAllSockets()),
  });

  async function checkHandshake(socket: UserSocket): Promise<Error | undefined> {
    const token: unknown = socket.handshake.auth.token;
    const principal =
      typeof token === 'string' && (await authenticator.authenticateSocket(dependencies, token));
    if (!principal) return new Error('unauthenticated');
    await dependencies.requestLimiter.countRequest(principal);
    if (!listener.isConnected()) return new Error('unavailable');
    socket.data = principal;
    return undefined;
  }

  io.use((socket, next) => {
    checkHandshake(socket).then(next, () => next(new Error('unavailable')));
  });
  io.on('connection', (socket) => {
    void socket.join([socket.data.agency.id, socket.data.user.id]);
    for (const module of modules) module.registerSocketHandlers?.(socket, dependencies);
  });

  async function checkAllSessions(): Promise<void> {
    for await (const sockets of iterateBatches(listAllSockets(), SESSION_CHECK_BATCH_SIZE)) {
      await checkSessions(sockets);
    }
  }

  const sessionCheckTimer = setInterval(() => {
    checkAllSessions().catch((error: unknown) =>
      logger.warn({ err: error }, 'socket session check failed'),
    );
  }, SESSION_CHECK_INTERVAL_MS);

  return {
    async close(): Promise<void> {
      clearInterval(sessionCheckTimer);
      await listener.close();
      await Promise.all(lastDeliveryByAgencyId.values());
      io.engine.close();
    },
  };
}
