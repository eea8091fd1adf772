// Exports the iOS and Android bundles, and fails if either contains development or test code.
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { spawnExpo } from './expo';

const TOOLING_SOURCE_PATTERN =
  /^\/?(dev|test|bench)\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom)\//;

const bundler = spawnExpo('mobile', ['export', '--source-maps'], ['ignore', 'ignore', 'inherit'], {
  EXPO_PUBLIC_API_URL: 'https://api.hearthline.example',
});
const [exitCode] = await once(bundler, 'exit');
if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

for (const platform of ['ios', 'android']) {
  const directoryUrl = new URL(`../mobile/dist/_expo/static/js/${platform}/`, import.meta.url);
  const bundleName = readdirSync(directoryUrl).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) throw new Error(`expo export wrote no ${platform} bundle`);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(new URL(`${bundleName}.map`, directoryUrl), 'utf8'),
  );
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}`);

  const megabytes = statSync(new URL(bundleName, directoryUrl)).size / 1e6;
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB of Hermes bytecode`,
  );
}
