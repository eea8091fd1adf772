import {
  MESSAGE_READ_EVENT,
  MESSAGE_SEND_EVENT,
  type Acknowledgement,
} from '@hearthline/contracts/messaging/events';
import { readRequestSchema, sendRequestSchema } from '@hearthline/contracts/messaging/schemas';
import type { z } from 'zod';
import { requirePermission, type UserContext } from '../../infrastructure/context';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import type { Dependencies } from '../../infrastructure/dependencies';
import {
  NotPermittedError,
  UnauthenticatedError,
  ValidationError,
} from '../../infrastructure/errors';
import { toRequestError } from '../../infrastructure/http/error-responses';
import type { UserSocket } from '../../infrastructure/realtime/events';
import { authenticator } from '../auth/authenticator';
import { markRead } from './receipts';
import { sendMessage, trySendPlainMessage } from './send-message';

interface SocketHandler {
  eventName: string;
  handle(socket: UserSocket, dependencies: Dependencies, payload: unknown): Promise<object>;
}

function parsePayload<Request>(schema: z.ZodType<Request>, payload: unknown): Request {
  const result = schema.safeParse(payload);
  if (result.success) return result.data;
  const { message = 'Invalid value', path = [] } = result.error.issues[0] ?? {};
  throw new ValidationError(message, path.join('.') || undefined);
}

/** Authenticates anew: the session or the role may have changed since the handshake. */
async function runAuthenticatedTransaction<Result>(
  socket: UserSocket,
  dependencies: Dependencies,
  eventName: string,
  callback: (context: UserContext) => Promise<Result>,
): Promise<Result> {
  const token = String(socket.handshake.auth.token);
  const principal = await authenticator.authenticateSocket(dependencies, token);
  if (!principal) throw new UnauthenticatedError();

  const scope = { dependencies, ...principal };
  try {
    requirePermission(principal, 'messages.use');
    return await runAgencyTransaction(scope, callback);
  } catch (error) {
    if (error instanceof NotPermittedError)
      await authenticator.recordAccessDenied(scope, eventName);
    throw error;
  }
}

const SOCKET_HANDLERS: SocketHandler[] = [
  {
    eventName: MESSAGE_SEND_EVENT,
    async handle(socket, dependencies, payload) {
      const request = parsePayload(sendRequestSchema, payload);
      const message =
        (await trySendPlainMessage({ dependencies, ...socket.data }, request)) ??
        (await runAuthenticatedTransaction(socket, dependencies, MESSAGE_SEND_EVENT, (context) =>
          sendMessage(context, request),
        ));
      return { message };
    },
  },
  {
    eventName: MESSAGE_READ_EVENT,
    async handle(socket, dependencies, payload) {
      const request = parsePayload(readRequestSchema, payload);
      await runAuthenticatedTransaction(socket, dependencies, MESSAGE_READ_EVENT, (context) =>
        markRead(context, request),
      );
      return {};
    },
  },
];

export function registerSocketHandlers(socket: UserSocket, dependencies: Dependencies): void {
  // A socket's events run one at a time, so messages keep their order without a wait for each
  // acknowledgement, and one socket holds at most one database connection.
  let lastEvent: Promise<unknown> = Promise.resolve();
  function enqueueEvent(handler: SocketHandler, payload: unknown): Promise<object> {
    const result = lastEvent.then(() => handler.handle(socket, dependencies, payload));
    lastEvent = Promise.allSettled([result]);
    return result;
  }

  /** Acknowledges after the commit, and never rejects. */
  async function handleEvent(
    handler: SocketHandler,
    payload: unknown,
    callback: unknown,
  ): Promise<void> {
    function sendAcknowledgement(acknowledgement: Acknowledgement<object>): void {
      if (typeof callback === 'function') callback(acknowledgement);
    }
    try {
      await dependencies.requestLimiter.countRequest(socket.data);
      sendAcknowledgement(await enqueueEvent(handler, payload));
    } catch (error) {
      const { statusCode, code, message, field } = toRequestError(error);
      if (statusCode >= 500) {
        dependencies.logger.error({ err: error, event: handler.eventName }, 'socket event failed');
      }
      sendAcknowledgement({ error: { code, message, field } });
      if (error instanceof UnauthenticatedError) socket.disconnect(true);
    }
  }

  for (const handler of SOCKET_HANDLERS) {
    socket.on(handler.eventName, (...args: unknown[]) => {
      void handleEvent(handler, args[0], args.at(-1));
    });
  }
}
