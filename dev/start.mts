// Starts the API, Metro and the browser preview. Ctrl-C, or the exit of one of them, stops all.
import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {setTimeout as delay} from 'node:timers/promises';
import {parseArgs} from 'node:util';

import {concurrently} from 'concurrently';

import {API_PORT, METRO_PORT, PREVIEW_PORT} from './Ports';
import testLogin from './testLogin.json';

const PYTHON = 'server/.venv/bin/python';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements.txt';
const POLL_INTERVAL_MS = 300;

const {values: options} = parseArgs({options: {'in-memory': {type: 'boolean'}}});

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function checkServerRequirements(): void {
  if (!existsSync(PYTHON) || spawnSync(PYTHON, ['-c', 'import fastapi, psycopg']).status !== 0) {
    exitWithMessage(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  }
  const check = spawnSync(PYTHON, ['dev/server/run.py', '--prepare-only'], {encoding: 'utf8'});
  if (check.status !== 0) {
    exitWithMessage(check.stderr.trim());
  }
}

async function waitForUrl(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await delay(POLL_INTERVAL_MS, undefined, {ref: false});
  }
}

async function printAddresses(): Promise<void> {
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  const apiUrl = `http://127.0.0.1:${API_PORT}`;
  await Promise.all([waitForUrl(previewUrl), waitForUrl(`${apiUrl}/health`)]);
  console.log(`
  Preview  ${previewUrl}
  API      ${apiUrl}
  Metro    http://localhost:${METRO_PORT}
  Login    ${testLogin.email} / ${testLogin.password}
`);
}

if (!options['in-memory']) {
  checkServerRequirements();
}

const apiCommand = options['in-memory']
  ? 'tsx dev/InMemoryApi/serve.mts'
  : `${PYTHON} dev/server/run.py --port ${API_PORT} --host ${process.env.API_HOST ?? '127.0.0.1'}`;

const {result} = concurrently(
  [
    {name: 'api', command: apiCommand},
    {name: 'metro', command: `react-native start --no-interactive --port ${METRO_PORT}`},
    {
      name: 'preview',
      command: 'vite --config dev/preview/vite.config.mts --logLevel warn',
      env: {VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true'},
    },
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: ['auto']},
);
result.catch(() => {
  process.exitCode = 1;
});
void printAddresses();
