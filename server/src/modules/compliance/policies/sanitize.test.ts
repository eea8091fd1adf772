import { expect, test } from 'vitest';
import { sanitizePolicyTask } from './sanitize';

const sanitizeHtml = sanitizePolicyTask.run;

function listLines(html) {
  return sanitizeHtml(html).blocks.map(
    ({ listDepth, marker = '', spans }) =>
      '>'.repeat(listDepth) + marker + spans.map(({ text }) => text).join(''),
  );
}

test.each([
  ['<p>Safe<script>alert(1)</script></p>', '<p>Safe</p>'],
  ['<p onclick="alert(1)" style="color: red">Safe</p>', '<p>Safe</p>'],
  ['<img src="x" onerror="alert(1)">Safe', 'Safe'],
  ['<a href="javascript:alert(1)">Safe</a>', '<a>Safe</a>'],
  ['<a href=" JaVa&#9;script:alert(1)">Safe</a>', '<a>Safe</a>'],
  [
    '<style>p { color: red }</style><!-- note --><p class="MsoNormal">Safe<o:p></o:p></p>',
    '<p>Safe</p>',
  ],
])('reduces %s to %s', (html, expected) => {
  expect(sanitizeHtml(html).html).toBe(expected);
});

test("keeps the editor's own markup", () => {
  const html =
    '<h1>Scope</h1><div><b>All</b> <a href="https://agency.example">staff</a></div><div><ul><li>Aides</li></ul></div>';

  expect(sanitizeHtml(html).html).toBe(html);
});

test('reads bold from the styles that Google Docs pastes', () => {
  const html =
    '<b style="font-weight:normal;"><p><span>Wear </span><span style="font-weight:700">gloves</span></p></b>';

  expect(sanitizeHtml(html).html).toBe('<p>Wear <b>gloves</b></p>');
});

test.each([
  [
    'nested lists',
    '<ol start="3"><li><p>One</p><ul><li>Inner</li></ul></li><li>Two</li></ol>',
    ['>3.One', '>>•Inner', '>4.Two'],
  ],
  ['text outside a block', 'First<div>Second</div>Third', ['First', 'Second', 'Third']],
  ['line breaks', '<div>One<br>Two<br></div><div><br></div>', ['One\nTwo']],
  ['source whitespace', '<p>\n  One <b> two</b>\n</p>', ['One two']],
  ['a table', '<table><tr><td>CPR</td><td>2 years</td></tr></table>', ['CPR | 2 years']],
  ['escaped markup', '<p>&lt;b&gt; &amp; more</p>', ['<b> & more']],
])('lays out %s', (_name, html, expectedLines) => {
  expect(listLines(html)).toEqual(expectedLines);
});

test.each(['<div>', '<b></i>', '<ul><li>', '<b><div></b>'])(
  'rejects %s nested 50,000 deep',
  (html) => {
    expect(() => sanitizeHtml(html.repeat(50_000))).toThrow('too many layers of formatting');
  },
);
