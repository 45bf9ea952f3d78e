import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo, type Server} from 'node:net';
import {setTimeout as delay} from 'node:timers/promises';

import {createHttpServer} from '../../dev/InMemoryApi/HttpServer';
import {InMemoryApiServer} from '../../dev/InMemoryApi/InMemoryApiServer';

const HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 200;

export type RunningServer = {url: string; stop: () => Promise<unknown>};

export async function startInMemoryServer(): Promise<RunningServer> {
  const server = createHttpServer(new InMemoryApiServer());
  const port = await listenOnFreePort(server);
  return {url: `http://${HOST}:${port}`, stop: () => once(server.close(), 'close')};
}

/** The FastAPI server, on a temporary PostgreSQL database. */
export async function startRealServer(): Promise<RunningServer> {
  const placeholder = createServer();
  const port = await listenOnFreePort(placeholder);
  await once(placeholder.close(), 'close');
  const url = `http://${HOST}:${port}`;

  const child = spawn(
    'server/.venv/bin/python',
    ['dev/server/run.py', '--port', String(port), '--temporary-database'],
    {stdio: ['ignore', 'ignore', 'pipe']},
  );
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));
  await once(child, 'spawn');
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) {
      throw new Error(`server exited with code ${child.exitCode}: ${errorOutput}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return {
    url,
    stop: () => {
      child.kill();
      return once(child, 'exit');
    },
  };
}

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, HOST), 'listening');
  return (server.address() as AddressInfo).port;
}
