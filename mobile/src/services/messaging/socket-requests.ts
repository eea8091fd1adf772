import type { ErrorResponse } from '@hearthline/contracts/fields';
import {
  MESSAGE_READ_EVENT,
  MESSAGE_SEND_EVENT,
  type Acknowledgement,
} from '@hearthline/contracts/messaging/events';
import type { Message, ReadRequest, SendRequest } from '@hearthline/contracts/messaging/schemas';
import type { Socket } from 'socket.io-client';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 8000;

/** A request failed with a reason in the user's words, as opposed to getting no answer. */
export class RefusalError extends Error {
  readonly code: string;

  constructor({ code, message }: ErrorResponse) {
    super(message);
    this.code = code;
  }
}

/** Also rejects when the connection drops or the acknowledgement times out. */
async function emitRequest<Result extends object>(
  socket: Socket,
  eventName: string,
  request: unknown,
): Promise<Result> {
  const acknowledgement: Acknowledgement<Result> = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(eventName, request);
  if ('error' in acknowledgement) throw new RefusalError(acknowledgement.error);
  return acknowledgement;
}

export async function emitMessage(socket: Socket, request: SendRequest): Promise<Message> {
  return (await emitRequest<{ message: Message }>(socket, MESSAGE_SEND_EVENT, request)).message;
}

export async function emitRead(socket: Socket, request: ReadRequest): Promise<void> {
  await emitRequest(socket, MESSAGE_READ_EVENT, request);
}
