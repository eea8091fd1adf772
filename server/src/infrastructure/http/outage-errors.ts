import { RequestError } from '../errors';

/** Connection exception, insufficient resources, shutdown, connections disallowed, read-only standby. */
const DATABASE_SQLSTATE_PATTERN = /^(08...|53...|57P0.|55000|25006)$/;
/** pg and pg-pool give these errors no code. */
const DATABASE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;
// A request connects only to the database and the SMTP server, and the mailer converts its own errors.
const NETWORK_SYSCALLS = ['connect', 'getaddrinfo'];
const NETWORK_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
const STORAGE_CODES = ['EACCES', 'EDQUOT', 'EIO', 'ENOENT', 'ENOSPC', 'ENOTDIR', 'EROFS', 'ESTALE'];

function isDatabaseOutage({ code = '', syscall = '', message }: NodeJS.ErrnoException): boolean {
  return (
    DATABASE_SQLSTATE_PATTERN.test(code) ||
    DATABASE_MESSAGE_PATTERN.test(message) ||
    NETWORK_SYSCALLS.includes(syscall) ||
    NETWORK_CODES.includes(code)
  );
}

/** Returns a 503 when `error` means that the database or the file directory is unavailable. */
export function convertOutageError(error: NodeJS.ErrnoException): RequestError | undefined {
  if (isDatabaseOutage(error)) {
    const message = 'Hearthline is temporarily unavailable. Try again in a moment.';
    return new RequestError(503, 'database_unavailable', message);
  }
  if (STORAGE_CODES.includes(error.code ?? '')) {
    const message = 'Files are temporarily unavailable. Try again in a moment.';
    return new RequestError(503, 'storage_unavailable', message);
  }
  return undefined;
}
