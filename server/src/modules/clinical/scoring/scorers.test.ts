import { fastify } from 'fastify';
import { describe, expect, onTestFinished, test } from 'vitest';
import { redactNote } from '../text/redaction';
import { createModelScorer } from './model-scorer';
import { rubricScorer } from './rubric-scorer';

const COMPLETE_NOTE =
  'Alert, lungs clear, no edema. BP 128/74, HR 72, RR 16, T 98.1. Filled the planner. Taught daily weights and she repeated it back. Next visit Friday.';
const REQUEST = {
  text: COMPLETE_NOTE,
  authorType: 'nurse',
  isCopied: false,
  riskSeverity: undefined,
};

describe('rubric', () => {
  const scoreNote = (overrides) => rubricScorer.scoreNote({ ...REQUEST, ...overrides });

  test('gives a complete note 100 and no findings', async () => {
    expect(await scoreNote({})).toMatchObject({ score: 100, findings: [] });
  });

  test('gives nothing for length or keywords', async () => {
    const text = 'vitals assessment taught verbalized cleansed applied next visit '.repeat(200);

    expect((await scoreNote({ text })).score).toBe(0);
  });

  test.each([
    ['Tolerated well.', 96, 'Say exactly what you saw: “Tolerated well”'],
    ['Lantus 10u at night.', 97, 'Write out units: “10u”'],
    ['Lorazepam .5 mg.', 97, 'Add a zero before the decimal point: “.5 mg”'],
  ])('deducts for and quotes "%s"', async (sentence, score, finding) => {
    expect(await scoreNote({ text: `${COMPLETE_NOTE} ${sentence}` })).toMatchObject({
      score,
      findings: [finding],
    });
  });

  test('fails a copied note', async () => {
    expect((await scoreNote({ isCopied: true })).score).toBeLessThan(70);
  });

  test('fails a note with a high risk that nobody was told about', async () => {
    expect((await scoreNote({ riskSeverity: 'high' })).score).toBeLessThan(70);
  });

  test('asks an aide for no vital signs', async () => {
    const text =
      '9-11am. Alert, skin clear. Helped with shower, lotion, dressed her. Ate half of lunch. Phone in reach. Back Friday.';

    expect((await scoreNote({ text, authorType: 'aide' })).score).toBe(100);
  });
});

describe('model', () => {
  async function startModelServer(handleRequest, { apiKey, timeoutMs = 10_000 } = {}) {
    const server = fastify({ forceCloseConnections: true }).post(
      '/v1/chat/completions',
      handleRequest,
    );
    onTestFinished(() => server.close());
    const url = `${await server.listen({ host: '127.0.0.1', port: 0 })}/v1`;
    return createModelScorer({ url, modelName: 'local-model', apiKey, timeoutMs });
  }
  const buildReply = (content) => ({ choices: [{ message: { content } }] });
  const VALID_REPLY = buildReply('{"score": 55, "findings": ["Add vitals"], "rubricElements": []}');

  test('returns a valid reply', async () => {
    const scorer = await startModelServer(() => VALID_REPLY);

    expect(await scorer.scoreNote(REQUEST)).toEqual({
      score: 55,
      findings: ['Add vitals'],
      rubricElements: [],
    });
  });

  test('sends the note alone as the last message', async () => {
    let messages;
    const scorer = await startModelServer(({ body }) => {
      messages = body.messages;
      return VALID_REPLY;
    });

    await scorer.scoreNote(REQUEST);

    expect(messages.at(-1)).toEqual({ role: 'user', content: COMPLETE_NOTE });
  });

  test.each([
    ['secret', 'Bearer secret'],
    [undefined, undefined],
  ])('sends the API key %s as %s', async (apiKey, expectedHeader) => {
    const headerValues = [];
    const scorer = await startModelServer(
      ({ headers }) => {
        headerValues.push(headers.authorization);
        return VALID_REPLY;
      },
      { apiKey },
    );

    await scorer.scoreNote(REQUEST);

    expect(headerValues).toEqual([expectedHeader]);
  });

  test.each([
    'A fine note',
    null,
    '{"score": 101, "findings": []}',
    '{"score": -1, "findings": []}',
    '{"score": "80", "findings": []}',
    '{"score": 80}',
    '{"score": 80, "findings": [], "rubricElements": [{"key": "plan", "points": 11, "maxPoints": 10}]}',
  ])('rejects the reply %s', async (content) => {
    const scorer = await startModelServer(() => buildReply(content));

    await expect(scorer.scoreNote(REQUEST)).rejects.toThrow();
  });

  test('rejects a reply whose body is late', async () => {
    const scorer = await startModelServer(
      (_request, reply) => {
        reply.raw.writeHead(200, { 'content-type': 'application/json' }).write('{');
      },
      { timeoutMs: 100 },
    );

    await expect(scorer.scoreNote(REQUEST)).rejects.toThrow(/abort/i);
  });
});

describe('redaction', () => {
  test.each([
    ['José Muñoz', 'Sr. MUNOZ and Jose’s wife', 'Sr. [client] and [client]’s wife'],
    ["Bonnie D'Angelo", 'ms dangelo, D’Angelo, d angelo', 'ms [client], [client], d [client]'],
    ['Thelma Osgood-Reyes', 'OsgoodReyes, the Osgoods', '[client], the [client]'],
    ['Margaret Van der Meer', 'Peggy Vandermeer', '[client] [client]'],
    ['Yolanda Sørensen', 'Yolonda Sorensen', '[client] [client]'],
    ['Woodrow Finney', 'Woody chops wood', '[client] chops wood'],
    ['Milton Szabo', 'milt ate lunch', '[client] ate lunch'],
    ['Esmeralda Ruiz', 'Ralda ate lunch', '[client] ate lunch'],
    ['Herbert Cole', 'Her son called', 'Her son called'],
    ['Li Wu', 'MrsWu, LI2', 'Mrs[client], [client]2'],
    ['Ann T. Lee', 'Ann T 98.6', '[client] T 98.6'],
  ])('removes the name %s', (clientName, text, expectedText) => {
    expect(redactNote(text, clientName)).toBe(expectedText);
  });

  test('removes phone numbers, emails and SSNs', () => {
    const text = '(512) 555-0142, +1 512.555.0142, 555-0142, ann.lee@mail.example, 123-45-6789';

    expect(redactNote(text, 'Ann Lee')).toBe('[phone], [phone], [phone], [email], [ssn]');
  });

  test('keeps readings and times', () => {
    const text = '900-1130 BP 138/74, 92, 18, log 112-186';

    expect(redactNote(text, 'Ann Lee')).toBe(text);
  });
});
