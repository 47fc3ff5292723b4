import { execSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';
/** drizzle-kit accepts only a relative output path. */
const SCRATCH_DIRECTORY = 'node_modules/.cache/migration-check';

rmSync(SCRATCH_DIRECTORY, { recursive: true, force: true });
cpSync(MIGRATIONS_DIRECTORY, SCRATCH_DIRECTORY, { recursive: true });
const output = execSync(
  `drizzle-kit generate --dialect sqlite --schema src/db/schema.ts --out ${SCRATCH_DIRECTORY}`,
  { encoding: 'utf8' },
);

// drizzle-kit exits with 0 after an error too, so only its own message proves a match.
if (!output.includes('No schema changes')) {
  console.error(
    `${output}\nsrc/db/schema.ts differs from the migrations. Run npm run db:generate.`,
  );
  process.exitCode = 1;
}
