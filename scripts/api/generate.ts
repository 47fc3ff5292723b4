/**
 * Writes server/openapi.json from the server's routes, and the app's API types from that document.
 * With --check it writes nothing and exits with code 1 if either file is stale.
 */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTS, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { PYTHON_PATH, REPOSITORY_DIRECTORY, SERVER_DIRECTORY } from '../dev/serverPaths';

const TYPES_HEADER =
  '// Generated from server/openapi.json by `npm run api:generate`. Do not edit.\n\n';

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(`${PYTHON_PATH} is missing. Run \`npm run server:install\`.`);
  }

  const document = execFileSync(PYTHON_PATH, ['-m', 'dev.print_openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const sourcesByPath = {
    'server/openapi.json': document,
    'src/api/generated/schema.ts': TYPES_HEADER + astToString(await openapiTS(document)),
  };

  for (const [relativePath, source] of Object.entries(sourcesByPath)) {
    const filepath = path.join(REPOSITORY_DIRECTORY, relativePath);
    const expected = await format(source, { ...(await resolveConfig(filepath)), filepath });
    if (!options.check) {
      writeFileSync(filepath, expected);
    } else if (!existsSync(filepath) || readFileSync(filepath, 'utf8') !== expected) {
      console.error(`${relativePath} is stale. Run \`npm run api:generate\`.`);
      process.exitCode = 1;
    }
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
