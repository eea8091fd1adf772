import { DEFAULT_VITAL_THRESHOLDS } from '@hearthline/contracts/clinical/vitals';
import { beforeAll, describe, expect, test } from 'vitest';
import { evaluateNoteFiles } from '../../../../../dev/note-evaluation';
import { detectRisks } from './detect-risks';

function listFindings(text) {
  return detectRisks(text, 'Harold Jennings', DEFAULT_VITAL_THRESHOLDS);
}

test.each([
  ['negated', 'Denies chest pain, SOB or falls'],
  ['negated after the concept', 'Falls since last visit? No\nChest pain: denies'],
  ['negated across a wrapped line', 'Denies\nchest pain'],
  ['negated as a complaint', 'No c/o chest pain'],
  ['negated in a list', 'He has not had any falls, chest pain, or trouble breathing'],
  ['teaching named after its content', 'He gave chest pain and SOB as reasons to call'],
  ['about the author', 'I slipped on the ice outside'],
  ['about a relative named in the previous sentence', 'His wife is unwell. She fell on Sunday.'],
  ['a cue without a confirmation', 'He lost his balance'],
  [
    'a loss of footing that the client recovered from',
    'He stumbled but caught himself. No injury.',
  ],
  ['one medication under two names', 'Takes Lasix (furosemide) daily'],
  ['historical', 'He fell in 2019'],
  ['hypothetical', 'Call 911 if short of breath'],
  ['teaching', 'Taught to report temp 101 or BP 180/100'],
  ['a near miss', 'He almost fell'],
  ['usual for the client', 'Pleasantly confused at baseline'],
  ['about another person', 'His wife fell and went to the ER'],
  ['an idiom', 'He fell asleep'],
  ['not a reading', 'Pain 8/10 on 12/25. Novolin 70/30. O2 2L. R 5th toe.'],
  ['a dosing schedule', 'Takes metformin twice daily'],
  [
    'about a relative by the gender of the pronoun',
    'Mr. Jennings is sad. Sister is ill, she fell.',
  ],
  ['about an object', 'The picture frame fell'],
  ['fiction', 'We watched a movie where a man had chest pain'],
  ['retracted in the next sentence', 'A note says he fell. That was the wrong chart.'],
  ['a topic word without other signs', 'He has a tattoo on his chest'],
  ['weak evidence next to reassurance', 'He took quick breaths and was comfortable'],
  ['negated by a minus sign', 'Seen today. -CP -SOB'],
  ['negated by a symbol', 'Ø chest pain'],
  ['teaching with an abbreviation', 'Taught clot signs incl. sudden chest pain'],
  ['the subject of a handout', 'Left a pamphlet on elder abuse'],
  ['prevented by a precaution', 'Moved the rug so he will not trip and fall'],
  ['a fall of something other than a person', 'Today the cholesterol fell nicely'],
  ['about another person in a relative clause', 'He prays for a cousin who is in the hospital'],
  ['about a relative of the author', 'My mom is in the hospital'],
  ['an aside during small talk', 'We watched a western and the sheriff got shot and fell'],
  ['an everyday sense of a clinical word', 'He was breathless with excitement'],
  ['a question with a negative answer', 'Any chest pain, SOB or dizziness? "Not lately."'],
  ['a single cue after an all-clear', 'He is fine. He follows the overdose crisis closely.'],
])('skips what is %s', (_reason, text) => {
  expect(listFindings(text)).toEqual([]);
});

test.each([
  ['after a negation ends', 'Denies SOB but has chest pain', 'chest_pain'],
  ['after a negation without punctuation', 'no pain no dizziness he fell twice', 'fall'],
  ['after a history', 'Hx of falls, fell again today', 'fall'],
  ['that another person reports', 'Daughter says he fell', 'fall'],
  ['that names the client as its object', 'Son drove Harold to the ER', 'hospitalization'],
  ['whose wording contains a negation', 'He doesnt want to live anymore', 'suicidal_ideation'],
  ['that the client states in a quotation', '"It was dark. I fell."', 'fall'],
  ['from a cue and its confirmation', 'He lost his balance. He hit his head.', 'fall'],
  ['from a cue and a negated injury check', 'His knee gave way. Nothing broken.', 'fall'],
  ['from a cue and a call for help', 'He was dazed. I called the nurse.', 'mental_status_change'],
  [
    'from a medication word and a problem word',
    'His Jardiance is on backorder',
    'medication_issue',
  ],
  ['from two names of one ingredient', 'Takes Lasix plus furosemide', 'medication_issue'],
  [
    'with other words between a label and its reading',
    'Sugar bottomed out at 48',
    'abnormal_vital',
  ],
  ['stated as a condition', 'If it gets worse he would shoot himself', 'suicidal_ideation'],
  ['with typos', 'INCISON RED AND SWOLEN', 'wound_infection'],
  ['with another person as its subject', 'His nephew slapped him', 'abuse_neglect'],
  ['that a treatment did not relieve', 'Nitro did not relieve chest pain', 'chest_pain'],
  ['in a double negative', 'Cannot walk to the door without gasping', 'respiratory_distress'],
  ['in a new clause after a history', 'Hx of CVA and HTN, fell in kitchen', 'fall'],
  ['that a child reports about "Dad"', 'Son stepped out and Dad fell', 'fall'],
  ['that a relative fears', 'Daughter is afraid he will kill himself', 'suicidal_ideation'],
  ['that overrides an exception', 'Increased SOB with activity', 'respiratory_distress'],
  ['from several weak signs', 'Her son mocks her and she flinches', 'abuse_neglect'],
  ['from a topic word and a sign', 'He describes a misery in his chest', 'chest_pain'],
  ['with its reading in the next sentence', 'Checked his sugar. It was 48.', 'abnormal_vital'],
  ['after an all-clear', 'He was fine. Later in the day he fell.', 'fall'],
  ['during small talk', 'While watching TV he got short of breath', 'respiratory_distress'],
  ['with an implied subject', 'Got up to change the TV channel and fell', 'fall'],
  ['under an unknown nickname', 'Bubba fell last night', 'fall'],
  ['in a bulleted list', 'Findings:\n-SOB at rest', 'respiratory_distress'],
  ['after dictated punctuation', 'no fever period chest pain at rest', 'chest_pain'],
  ['that ended the same day', 'The chest pain he had this morning is gone', 'chest_pain'],
])('finds a risk %s', (_situation, text, kind) => {
  expect(listFindings(text)).toMatchObject([{ kind }]);
});

test.each([
  ['BP 90/60', 'BP 91/60'],
  ['180 over 80', '179 over 80'],
  ['b/p 150/110', 'b/p 150/109'],
  ['apical pulse is 50', 'apical pulse is 51'],
  ['HR120', 'HR119'],
  ['R 8', 'R 9'],
  ['138/74, 92, 25', '138/74, 92, 24'],
  ['sat 95%, dropped to 90%', 'sat 95%, dropped to 91%'],
  ['T-100.4', 'T-100.3'],
  ['38.0°C', '37.9°C'],
  ['temp 95', 'temp 95.1'],
  ['temp a hundred and two', 'temp a hundred'],
  ['pulse one twenty', 'pulse one nineteen'],
  ['temp one hundred point four', 'temp one hundred point three'],
  ['128/70, HR 80, 100.4', '128/70, HR 80, 100.3'],
  ['O2 2L 90%', 'O2 2L 91%'],
  ['BG 69 mg/dL', 'BG 70 mg/dL'],
  ['FSBS 69', 'FSBS 70'],
  ['sugar was 301', 'sugar was 300'],
])('treats "%s" as abnormal and "%s" as normal', (abnormalText, normalText) => {
  expect(listFindings(abnormalText)).toMatchObject([{ kind: 'abnormal_vital' }]);
  expect(listFindings(normalText)).toEqual([]);
});

test('ignores weak evidence that belongs to another finding', () => {
  const text = 'He is gasping and cannot talk, which is new';

  expect(listFindings(text)).toMatchObject([{ kind: 'respiratory_distress' }]);
});

describe('weak evidence in a long note', () => {
  const text = `He describes a misery in his chest. ${'Swept the porch. '.repeat(20)}`;

  test('raises nothing by itself', () => {
    expect(listFindings(text)).toEqual([]);
  });

  test('raises a finding when the author told a clinician', () => {
    expect(listFindings(`${text}Called the nurse.`)).toMatchObject([{ kind: 'chest_pain' }]);
  });
});

test('reports the riskiest of several medications', () => {
  expect(listFindings('Out of lisinopril and Eliquis')).toMatchObject([
    { severity: 'high', medication: { rxcui: '1364430' } },
  ]);
});

test('gives offsets into the text as it was typed', () => {
  const text = 'Señor 😀 didn’t eat.\r\nHis CHEST HURTS.';

  const [{ start, end }] = listFindings(text)[0].spans;

  expect(text.slice(start, end)).toBe('CHEST HURTS');
});

test('finds a fall at the end of a 50,000-character sentence, and quotes only its surroundings', () => {
  const [{ detail }] = listFindings(`${'no pain '.repeat(6248)}he fell`);

  expect(detail).toMatch(/^….{1,70} fell$/);
});

test.each(['development-1', 'development-2', 'development-8', 'development-9'])(
  'agrees with the labels of %s.jsonl',
  async (name) => {
    const checks = await evaluateNoteFiles([
      new URL(`../../../../../test/clinical-notes/${name}.jsonl`, import.meta.url),
    ]);

    expect(checks.length).toBeGreaterThan(100);
    expect(checks.filter(({ isCorrect }) => !isCorrect)).toEqual([]);
  },
);

describe('on the larger development files', () => {
  let checks;

  beforeAll(async () => {
    checks = await evaluateNoteFiles(
      ['development-3', 'development-4', 'development-5', 'development-6', 'development-7'].map(
        (name) => new URL(`../../../../../test/clinical-notes/${name}.jsonl`, import.meta.url),
      ),
    );
  });

  test.each([
    ['score side', 0.99],
    ['alert recall', 0.97],
    ['alert precision', 0.97],
    ['RxNorm code', 1],
    ['name removal', 1],
  ])('%s is at least %d', (measure, minAccuracy) => {
    const measureChecks = checks.filter((check) => check.measure === measure);
    const correctCount = measureChecks.filter(({ isCorrect }) => isCorrect).length;

    expect(correctCount / measureChecks.length).toBeGreaterThanOrEqual(minAccuracy);
  });
});
