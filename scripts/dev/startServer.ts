/** Starts the sync server alone through its development entry. Reads DATABASE_URL, HOST and PORT. */
import { spawn } from 'node:child_process';

import { prepareServer } from './prepareServer';
import { PYTHON_PATH, SERVER_DIRECTORY } from './serverPaths';

if (!prepareServer()) {
  process.exit(1);
}

const server = spawn(PYTHON_PATH, ['-m', 'dev.server'], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  // Ctrl-C also reaches the server directly, and Uvicorn treats a second SIGINT as a forced exit.
  process.on(signal, () => server.kill('SIGTERM'));
}
server.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? (server.killed ? 0 : 1);
});
