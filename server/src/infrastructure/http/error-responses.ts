import { errorCodes, type FastifyReply, type FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import pg from 'pg';
import {
  ConflictError,
  FileTooLargeError,
  NotFoundError,
  RequestError,
  ValidationError,
} from '../errors';
import { TooManyRequestsError } from '../request-limiter';
import { convertOutageError } from './outage-errors';

const SQLSTATE_LOCK_NOT_AVAILABLE = '55P03';
const SQLSTATE_DEADLOCK = '40P01';
const SQLSTATE_FOREIGN_KEY_VIOLATION = '23503';

function convertDatabaseError({ code }: pg.DatabaseError): RequestError | undefined {
  if (code === SQLSTATE_LOCK_NOT_AVAILABLE || code === SQLSTATE_DEADLOCK) {
    return new ConflictError('busy', 'Another change is still being saved. Try again in a moment.');
  }
  // Foreign keys include agency_id, so this covers an unknown id and another agency's id alike.
  if (code === SQLSTATE_FOREIGN_KEY_VIOLATION) return new NotFoundError('Linked record');
  return undefined;
}

function convertFastifyError(
  error: Error & { code?: string; statusCode?: number },
): RequestError | undefined {
  if (hasZodFastifySchemaValidationErrors(error)) {
    const { instancePath = '', message = 'Invalid value' } = error.validation[0] ?? {};
    const field = instancePath.slice(1).replaceAll('/', '.');
    return field
      ? new ValidationError(`${field}: ${message}`, field)
      : new ValidationError(message);
  }
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return new FileTooLargeError();
  }
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    return new RequestError(error.statusCode, 'invalid_request', error.message);
  }
  return undefined;
}

/** Anything unexpected becomes a 500 that reveals nothing of its cause. */
export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;

  let knownError: RequestError | undefined;
  if (error instanceof pg.DatabaseError) knownError = convertDatabaseError(error);
  else if (error instanceof Error) knownError = convertFastifyError(error);
  if (error instanceof Error) knownError ??= convertOutageError(error);
  return (
    knownError ??
    new RequestError(500, 'internal_error', 'Something went wrong on our side. Try again.')
  );
}

function createBodyTooLargeError({ routeOptions }: FastifyRequest): RequestError {
  const maxMegabytes = routeOptions.bodyLimit / (1024 * 1024);
  return new RequestError(413, 'body_too_large', `Request too large (max ${maxMegabytes} MB)`);
}

export function sendErrorResponse(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, field } =
    error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE
      ? createBodyTooLargeError(request)
      : toRequestError(error);
  if (statusCode >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if (error instanceof TooManyRequestsError) reply.header('retry-after', error.retryAfterSeconds);
  // Fastify would close the connection, and a client that is still sending would miss the refusal.
  if (code === 'body_too_large') reply.removeHeader('connection');
  void reply.code(statusCode).type('application/json').send({ code, message, field });
}
