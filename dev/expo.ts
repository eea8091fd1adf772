import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const PROJECT_URLS = {
  mobile: new URL('../mobile/', import.meta.url),
  preview: new URL('./preview/', import.meta.url),
};

export function spawnExpo(
  project: keyof typeof PROJECT_URLS,
  args: string[],
  stdio: StdioOptions,
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: PROJECT_URLS[project],
    // The project uses no Expo account or hosted service.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio,
  });
}
