import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isServing(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}

/** Serves the dev entry, as `npm run dev` does, on a free loopback port while `task` runs. */
export async function withDevServer(task: (url: string) => Promise<void>): Promise<void> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const expoArguments = ['start', 'dev', '--web', '--localhost', '--port', String(port)];
  const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.dirname(__dirname),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  try {
    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!(await isServing(url))) {
      if (server.exitCode !== null || Date.now() > deadlineMs) {
        throw new Error(`The dev server did not start at ${url}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
    await task(url);
  } finally {
    server.kill();
  }
}
