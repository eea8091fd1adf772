import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createStatementTemplate } from './statement-templates';

function createUsedTemplate() {
  const compileTemplate = createStatementTemplate(
    ({ range }) => sql`select ${range.end} - ${range.start}`,
  );
  compileTemplate({ range: { start: 1, end: 2 } });
  return compileTemplate;
}

test("binds each call's values by key, in any order", () => {
  expect(createUsedTemplate()({ range: { end: 9, start: 5 } })).toMatchObject({
    sql: 'select $2 - $1',
    parameters: [5, 9],
  });
});

test.each([
  ['a missing key', { start: 5 }],
  ['an added key', { start: 5, end: 9, step: 2 }],
])('rejects %s', (_name, range) => {
  expect(() => createUsedTemplate()({ range })).toThrow('keys of the first call');
});

test('rejects a statement that has a value as a parameter', () => {
  const compileTemplate = createStatementTemplate(({ range }) => sql`select ${range.start} + ${1}`);

  expect(() => compileTemplate({ range: { start: 5 } })).toThrow('must use placeholders');
});
