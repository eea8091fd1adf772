import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { getDatabaseUrl, getFileStorageDirectory } from './databases';
import { LOCAL_ENCRYPTION_KEY } from './local-server';

const SERVER_DIRECTORY = fileURLToPath(new URL('../server/', import.meta.url));

type Environment = Record<string, string>;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function buildProductionServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['build.js'], { cwd: SERVER_DIRECTORY });
}

export function createProductionEnvironment(
  databaseName: string,
  urls: { smtpUrl: string; pushGatewayUrl: string },
): Environment {
  return {
    DATABASE_URL: getDatabaseUrl(databaseName),
    ENCRYPTION_KEYS: LOCAL_ENCRYPTION_KEY.toString('base64'),
    SMTP_URL: urls.smtpUrl,
    MAIL_FROM: 'no-reply@hearthline.example',
    PUSH_GATEWAY_URL: urls.pushGatewayUrl,
    FILE_STORAGE_DIRECTORY: getFileStorageDirectory(databaseName),
    PORT: '0',
    // A benchmark sends a whole agency's requests as one user.
    MAX_REQUESTS_PER_MINUTE: '100000000',
  };
}

/** Resolves to the command's output, and rejects when it exits with an error. */
export async function runOperatorCommand(
  environment: Environment,
  args: string[],
): Promise<string> {
  const options = { cwd: SERVER_DIRECTORY, env: environment };
  return (await promisify(execFile)(process.execPath, ['dist/operator.js', ...args], options))
    .stdout;
}

/** Starts a Node process, by default the built server, and waits until it logs its address. */
export async function startServerProcess(
  environment: Environment,
  nodeArguments = ['dist/main.js'],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const lines = createInterface({ input: child.stdout });
  const url = await new Promise<string>((resolve, reject) => {
    lines.on('line', (line) => {
      const address = /listening at (https?:[^"\s]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    child.once('exit', (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode} before listening`)),
    );
  });
  lines.close();
  // An unread pipe would fill up and block the server's logging.
  child.stdout.resume();

  return {
    url,
    child,
    async stop(signal = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
