import type { ErrorResponse } from '../fields';
import type { ReadRequest } from './schemas';

export const MESSAGE_SEND_EVENT = 'message:send';
export const MESSAGE_NEW_EVENT = 'message:new';
/** From a phone it carries a `ReadRequest`, and from the server a `ReadReceipt`. */
export const MESSAGE_READ_EVENT = 'message:read';
export const CONVERSATION_NEW_EVENT = 'conversation:new';

export type ReadReceipt = ReadRequest & { userId: string };

export type Acknowledgement<Result> = Result | { error: ErrorResponse };
