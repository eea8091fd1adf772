import { evaluateNoteFiles, MEASURES } from './note-evaluation';

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npx tsx dev/evaluate-notes.ts <notes.jsonl>...');
  process.exit(1);
}

const checks = await evaluateNoteFiles(paths);
for (const { noteId, measure, detail } of checks.filter(({ isCorrect }) => !isCorrect)) {
  console.log(`${noteId}  ${measure}: ${detail}`);
}
for (const measure of MEASURES) {
  const measureChecks = checks.filter((check) => check.measure === measure);
  const correctCount = measureChecks.filter(({ isCorrect }) => isCorrect).length;
  const percent =
    measureChecks.length > 0
      ? `${((100 * correctCount) / measureChecks.length).toFixed(1)}%`
      : 'n/a';
  console.log(
    `${measure.padEnd(16)} ${percent.padStart(6)}  (${correctCount} of ${measureChecks.length})`,
  );
}
