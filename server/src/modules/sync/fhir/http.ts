import { setTimeout as sleep } from 'node:timers/promises';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_RESPONSE_MEGABYTES = 20;
const MAX_ATTEMPT_COUNT = 3;
const MAX_RETRY_DELAY_SECONDS = 60;
const RETRYABLE_STATUSES = [429, 502, 503, 504];

/** Ends a pull. Admins read its message, so it holds no URL, secret or response text. */
export class FhirSourceError extends Error {
  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

function describeStatus(status: number): string {
  if (status === 401 || status === 403)
    return `The source refused our credentials (HTTP ${status}).`;
  if (status < 400) return `The source redirected to another address (HTTP ${status}).`;
  return `The source answered with an error (HTTP ${status}).`;
}

function getRetryDelayMs(response: Response, attemptNumber: number): number {
  const retryAfter = response.headers.get('retry-after') ?? '';
  const seconds = /^\d+$/.test(retryAfter) ? Number(retryAfter) : 2 ** attemptNumber;
  return Math.min(seconds, MAX_RETRY_DELAY_SECONDS) * 1000;
}

async function readJson(response: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_MEGABYTES * 1024 * 1024) {
      throw new FhirSourceError(`The source sent more than ${MAX_RESPONSE_MEGABYTES} MB at once.`);
    }
    chunks.push(chunk);
  }
  return JSON.parse(new TextDecoder().decode(Buffer.concat(chunks)));
}

async function fetchWithRetries(url: URL, init: RequestInit): Promise<Response> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    // Following a redirect could leave the source's origin.
    const response = await fetch(url, { ...init, redirect: 'manual', signal });
    if (response.ok) return response;

    await response.body?.cancel();
    if (attemptNumber === MAX_ATTEMPT_COUNT || !RETRYABLE_STATUSES.includes(response.status)) {
      throw new FhirSourceError(describeStatus(response.status), response.status);
    }
    await sleep(getRetryDelayMs(response, attemptNumber));
  }
}

function toSourceError(error: unknown): FhirSourceError {
  if (error instanceof FhirSourceError) return error;
  if (error instanceof SyntaxError)
    return new FhirSourceError('The source’s answer isn’t valid JSON.');
  const isTimeout = error instanceof Error && error.name === 'TimeoutError';
  return new FhirSourceError(
    isTimeout ? 'The source took too long to answer.' : 'The source couldn’t be reached.',
  );
}

/** Every failure is a `FhirSourceError` whose message starts with `requestLabel`. */
export async function fetchJson(
  requestLabel: string,
  url: URL,
  init: RequestInit,
): Promise<unknown> {
  try {
    return await readJson(await fetchWithRetries(url, init));
  } catch (error) {
    const { message, status } = toSourceError(error);
    throw new FhirSourceError(`${requestLabel}: ${message}`, status);
  }
}
