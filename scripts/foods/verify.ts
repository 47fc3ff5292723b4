/** `npm run foods:verify` fails unless the built catalog is fit for a store build. */
import { statSync } from 'node:fs';

import { CATALOG_PATH, openNodeCatalog } from '@dev/node/openNodeCatalog';

import { checkTargets } from './checkTargets';
import { readCurrentEdition } from './fingerprint';
import { runCommand } from './runCommand';

runCommand(async () => {
  const results = await checkTargets(openNodeCatalog(), statSync(CATALOG_PATH).size);
  results.push({
    description: 'built from the current code and curation',
    hasPassed: readCurrentEdition(CATALOG_PATH) !== null,
  });
  for (const { description, hasPassed } of results)
    console.log(`${hasPassed ? 'ok  ' : 'FAIL'} ${description}`);
  if (results.some(({ hasPassed }) => !hasPassed)) {
    throw new Error(
      'The catalog is not fit for a store build. It needs "npm run foods:download" and "npm run foods:build".',
    );
  }
});
