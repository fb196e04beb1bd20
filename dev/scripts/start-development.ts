/** `npm run dev`: starts the API, Metro for the phone, and the browser preview. */
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

const API_PORT = 5050;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function checkPrerequisites(): void {
  if (spawnSync('poetry', ['--version']).error) {
    exitWithMessage('Poetry is not on PATH. Install Poetry 2: pipx install poetry');
  }
  if (!existsSync('server/.venv/bin/flask')) {
    exitWithMessage("The server's packages are not installed. Run: poetry -C server install");
  }
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface?.address ?? exitWithMessage('--lan needs a network. Connect to Wi-Fi.');
}

checkPrerequisites();

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const phoneHost = lan ? findLanAddress() : '127.0.0.1';
const apiUrl = `http://${phoneHost}:${API_PORT}`;

console.log(`
  Phone (Expo Go)   exp://${phoneHost}:${METRO_PORT}
  Browser preview   http://localhost:${PREVIEW_PORT}
  API               ${apiUrl}
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `poetry -P server run python -m dev.server --host ${lan ? '0.0.0.0' : '127.0.0.1'} --port ${API_PORT}`,
      env: { PYTHONPATH: 'server', PYTHONUNBUFFERED: '1' },
    },
    {
      name: 'phone',
      command: `expo start --host ${lan ? 'lan' : 'localhost'} --port ${METRO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    },
    {
      name: 'preview',
      command: `expo start --host localhost --port ${PREVIEW_PORT}`,
      cwd: 'dev/preview',
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'green', 'magenta'] },
);

result.catch(() => {
  // The failing process has already printed its error.
  process.exitCode = 1;
});
