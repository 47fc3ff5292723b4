/**
 * Starts the app, the sync server and its worker. Quitting Expo stops all three.
 * Arguments go to `expo start`.
 */
import { spawnSync } from 'node:child_process';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { prepareServer } from './prepareServer';
import { REPOSITORY_DIRECTORY, SERVER_DIRECTORY } from './serverPaths';

// `raw` hands the terminal to Expo, whose QR code and key commands need it.
const APP_COMMAND: ConcurrentlyCommandInput = {
  name: 'app',
  command: 'expo start dev {@}',
  cwd: REPOSITORY_DIRECTORY,
  raw: true,
};

const SERVER_COMMANDS: ConcurrentlyCommandInput[] = [
  {
    name: 'server',
    command: 'exec .venv/bin/python -m dev.server',
    cwd: SERVER_DIRECTORY,
    // Every interface, so that a phone on the same network reaches the server.
    env: { HOST: process.env.HOST ?? '0.0.0.0' },
  },
  { name: 'worker', command: 'exec .venv/bin/python -m dev.worker', cwd: SERVER_DIRECTORY },
];

const catalogBuild = spawnSync('npm', ['run', '-s', 'foods:build', '--', '--if-stale'], {
  cwd: REPOSITORY_DIRECTORY,
  stdio: 'inherit',
});
if (catalogBuild.status !== 0) {
  process.exit(catalogBuild.status ?? 1);
}

const isServerReady = prepareServer();
if (!isServerReady) {
  console.warn('Starting the app without the sync server. Everything except sync works.\n');
}

const { commands, result } = concurrently(
  [APP_COMMAND, ...(isServerReady ? SERVER_COMMANDS : [])],
  {
    additionalArguments: process.argv.slice(2),
    prefixColors: ['auto'],
    successCondition: 'command-app',
  },
);
const [app, ...serverProcesses] = commands;
app?.close.subscribe(() => serverProcesses.forEach((command) => command.kill('SIGTERM')));
result.catch(() => {
  process.exitCode = 1;
});
