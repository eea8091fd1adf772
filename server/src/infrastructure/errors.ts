import { FILE_TOO_LARGE_MESSAGE } from '@hearthline/contracts/fields';

/** An expected refusal. Its message is shown to the user. */
export class RequestError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export class ValidationError extends RequestError {
  constructor(message: string, field?: string) {
    super(400, 'invalid_request', message, field);
  }
}

export class UnauthenticatedError extends RequestError {
  constructor(code = 'unauthenticated', message = 'Your session has ended. Sign in again.') {
    super(401, code, message);
  }
}

export class NotPermittedError extends RequestError {
  constructor() {
    super(403, 'not_permitted', 'not permitted');
  }
}

export class NotFoundError extends RequestError {
  constructor(recordName: string) {
    super(404, 'not_found', `${recordName} not found`);
  }
}

export class ConflictError extends RequestError {
  constructor(code: string, message: string, field?: string) {
    super(409, code, message, field);
  }
}

export class FileTooLargeError extends RequestError {
  constructor() {
    super(413, 'file_too_large', FILE_TOO_LARGE_MESSAGE);
  }
}

export class IncompleteUploadError extends ValidationError {
  constructor() {
    super('The upload was incomplete. Try again.', 'file');
  }
}
