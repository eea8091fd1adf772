import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { spawnExpo } from '../expo';

export const PREVIEW_OUTPUT_DIRECTORY = fileURLToPath(new URL('../preview/dist', import.meta.url));

export async function buildPreview(): Promise<void> {
  const bundler = spawnExpo(
    'preview',
    ['export', '--platform', 'web', '--no-minify'],
    ['ignore', 'pipe', 'inherit'],
    { NODE_ENV: 'production' },
  );
  const [output, [exitCode]] = await Promise.all([
    bundler.stdout && text(bundler.stdout),
    once(bundler, 'exit'),
  ]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}:\n${output}`);
}
