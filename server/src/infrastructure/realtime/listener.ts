import pg from 'pg';
import type { Dependencies } from '../dependencies';
import { getServerApplicationName } from '../encryption/key-registry';
import { EVENT_CHANNEL, type EventEnvelope } from './events';

const RECONNECT_DELAY_MS = 500;

interface EventListener {
  isConnected(): boolean;
  close(): Promise<void>;
}

interface ListenerCallbacks {
  onEvent(envelope: EventEnvelope): void;
  /** Events published from now until the reconnection are lost. */
  onDisconnect(): void;
}

/** Keeps one LISTEN connection open, and reconnects when it drops. */
export async function startEventListener(
  { pool, cipher, logger }: Dependencies,
  callbacks: ListenerCallbacks,
): Promise<EventListener> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isConnected = false;
  let isClosed = false;

  async function connectClient(): Promise<void> {
    client = new pg.Client({ ...pool.options, application_name: getServerApplicationName(cipher) });
    client.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection lost'));
    client.on('notification', ({ payload = '' }) =>
      callbacks.onEvent(JSON.parse(payload) as EventEnvelope),
    );
    client.once('end', scheduleReconnect);
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      isConnected = true;
    } catch (error) {
      logger.warn({ err: error }, 'LISTEN connection failed');
      await client.end();
      scheduleReconnect();
    }
  }

  function scheduleReconnect(): void {
    isConnected = false;
    clearTimeout(reconnectTimer);
    if (isClosed) return;
    callbacks.onDisconnect();
    reconnectTimer = setTimeout(() => void connectClient(), RECONNECT_DELAY_MS);
  }

  await connectClient();
  return {
    isConnected: () => isConnected,
    async close(): Promise<void> {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
