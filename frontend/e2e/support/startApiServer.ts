import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const BACKEND_DIRECTORY = path.join(__dirname, '../../../backend');
const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 200;

export interface ApiServer {
  url: string;
  /** Resolves to the code of the first sign-in mail. */
  waitForSignInCode(): Promise<string>;
  close(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the Django server and its model stand-in on a free loopback port, with an empty database. */
export async function startApiServer(): Promise<ApiServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const databaseDirectory = await mkdtemp(path.join(tmpdir(), 'aviso-api-'));
  const serverArguments = ['--host', '127.0.0.1', '--port', String(port), '--model-delay', '0'];
  const child = spawn(
    'poetry',
    ['run', 'python', '-m', 'dev.serve', ...serverArguments, '--database', path.join(databaseDirectory, 'api.sqlite3')],
    { cwd: BACKEND_DIRECTORY, env: { ...process.env, PYTHONUNBUFFERED: '1' } },
  );
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function waitForValue<Value>(description: string, readValue: () => Promise<Value | undefined>): Promise<Value> {
    const deadline = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadline && child.exitCode === null) {
      const value = await readValue();
      if (value) return value;
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`The server gave no ${description} within ${TIMEOUT_MS} ms. Its output:\n${output}`);
  }

  async function close(): Promise<void> {
    child.kill();
    await exit;
    await rm(databaseDirectory, { recursive: true });
  }

  try {
    await waitForValue('health reply', () => fetch(`${url}/health`).catch(() => undefined));
  } catch (error) {
    await close();
    throw error;
  }
  const findCode = async (): Promise<string | undefined> => /Subject:[\s\S]*?\b(\d{6})\b/.exec(output)?.[1];
  return { url, close, waitForSignInCode: () => waitForValue('sign-in mail', findCode) };
}
