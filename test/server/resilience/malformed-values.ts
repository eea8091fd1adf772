import { InvalidRowError } from '@hearthline/server/infrastructure/imports/rows';
import fc from 'fast-check';
import Papa from 'papaparse';
import { z } from 'zod';

const SEED = 164_312;
const SAMPLE_SIZE = 10;

const MALFORMED_TEXTS = [
  '',
  'a\0b',
  '\ud800',
  `%_\\'"{};--`,
  '__proto__',
  'constructor',
  '0000-01-01',
  '1900-01-01',
  '2199-12-31',
  '9999-12-31',
  '2027-02-30',
  '0000-01',
  '9999-12',
  '24:60',
  '0000-01-01T00:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2026-01-05T09:00:00-23:59',
  `2026-01-05T09:00:00.${'9'.repeat(200)}Z`,
  '2199-12-31T23:59:59-12:00',
  '00000000-0000-0000-0000-000000000000',
  '9'.repeat(30),
  '1e999',
  'x'.repeat(3000),
];

export const MALFORMED_VALUES = [
  ...MALFORMED_TEXTS,
  ...[0, -1, 0.5, 1e-320, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, -1e308],
  ...[undefined, null, true, [], [null], [[]], {}, { toString: 1 }],
  ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: SEED, numRuns: 5 }),
];

/** A seeded sample, which keeps the suite short. `EXHAUSTIVE=1` selects every input. */
export function sampleInputs(inputs) {
  if (process.env.EXHAUSTIVE || inputs.length <= SAMPLE_SIZE) return inputs;
  const subarrays = fc.subarray(inputs, { minLength: SAMPLE_SIZE, maxLength: SAMPLE_SIZE });
  return fc.sample(subarrays, { seed: SEED, numRuns: 1 })[0];
}

/** The path of every field, optional ones included, and of the first item of each array. */
function listSchemaPaths({ properties = {}, items, anyOf = [], oneOf = [], allOf = [] }) {
  const children = items ? [['0', items]] : Object.entries(properties);
  return [
    ...children.flatMap(([key, child]) =>
      [[], ...listSchemaPaths(child)].map((path) => [key, ...path]),
    ),
    ...[...anyOf, ...oneOf, ...allOf].flatMap(listSchemaPaths),
  ];
}

function replaceValue(container, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = /^\d+$/.test(key) ? [...(container ?? [])] : { ...container };
  copy[key] = replaceValue(container?.[key], remainingPath, value);
  return copy;
}

/** A sync record's transform refuses a record by throwing. */
function isAccepted(schema, value) {
  try {
    return schema.safeParse(value).success;
  } catch (error) {
    if (error instanceof InvalidRowError) return false;
    throw error;
  }
}

/**
 * Copies of `example` with one field replaced by a malformed value. Returns all that `schema`
 * accepts, since only those reach a handler, and a seeded sample of the others.
 */
export function listMalformedCopies(schema, example) {
  const paths = listSchemaPaths(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
  const copies = paths.flatMap((path) =>
    MALFORMED_VALUES.map((value) => replaceValue(example, path, value)),
  );
  if (copies.length === 0) return [];
  return [
    ...copies.filter((copy) => isAccepted(schema, copy)),
    ...fc.sample(fc.constantFrom(...copies), { seed: SEED, numRuns: 5 }),
  ];
}

/** Copies of a real cursor with one part of its sort key replaced. */
export function listMalformedCursors(cursor) {
  const sortKey = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  const paths = typeof sortKey === 'object' ? Object.keys(sortKey).map((key) => [key]) : [[]];
  return paths
    .flatMap((path) => MALFORMED_VALUES.map((value) => replaceValue(sortKey, path, value)))
    .map((copy) => Buffer.from(JSON.stringify(copy ?? null)).toString('base64url'));
}

/** One-row CSV files: the example's first row with one cell replaced. */
export function listMalformedFiles(exampleText) {
  const [header, firstRow] = Papa.parse(exampleText).data.filter(
    (cells) => cells.filter(Boolean).length > 1,
  );
  return firstRow.flatMap((_cell, index) =>
    MALFORMED_TEXTS.map((text) => Papa.unparse([header, firstRow.with(index, text)])),
  );
}
