import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { PYTHON_PATH, SERVER_DIRECTORY } from './serverPaths';

const MISSING_PACKAGES_HELP = `The sync server's Python packages are missing. Install them with:

  npm run server:install
`;

const DATABASE_HELP = `The sync server's database could not be prepared. Start PostgreSQL 15 or later, and
create the development role once, as a PostgreSQL superuser:

  psql postgres -c "CREATE ROLE crumbtrail LOGIN CREATEDB PASSWORD 'crumbtrail'"

To use another server or role, set DATABASE_URL.
`;

/** Creates and migrates the development database. On failure, prints what to do and returns false. */
export function prepareServer(): boolean {
  if (!existsSync(PYTHON_PATH)) {
    console.error(MISSING_PACKAGES_HELP);
    return false;
  }
  const { status, stderr } = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare_database'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  if (status !== 0) {
    console.error(stderr);
    console.error(stderr.includes('ModuleNotFoundError') ? MISSING_PACKAGES_HELP : DATABASE_HELP);
  }
  return status === 0;
}
