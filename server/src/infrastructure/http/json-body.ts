import { formatNumber } from '@hearthline/contracts/format';
import type { FastifyInstance } from 'fastify';
import { ValidationError } from '../errors';

const MAX_NESTING_DEPTH = 32;
const MAX_VALUE_COUNT = 500_000;

/** Parsed, `[{},{},…]` takes 20 times its size in heap, so a limit on bytes is not enough. */
function findStructureError(json: string): ValidationError | undefined {
  let depth = 0;
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === ',') valueCount += 1;
    else if (character === ']' || character === '}') depth -= 1;
    else if (character === '[' || character === '{') {
      depth += 1;
      valueCount += 1;
    }

    if (depth > MAX_NESTING_DEPTH) {
      return new ValidationError(`The body is nested more than ${MAX_NESTING_DEPTH} levels deep`);
    }
    if (valueCount > MAX_VALUE_COUNT) {
      return new ValidationError(`The body has more than ${formatNumber(MAX_VALUE_COUNT)} values`);
    }
  }
  return undefined;
}

export function registerJsonBodyParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      const error = findStructureError(body);
      if (error) done(error);
      // Many HTTP clients send `Content-Type: application/json` on a POST that has no body.
      else void parseJson(request, body || '{}', done);
    },
  );
}
