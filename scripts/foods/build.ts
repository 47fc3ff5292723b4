/** `npm run foods:build [-- --if-stale] [-- --output FILE]` */
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { CATALOG_PATH } from '@dev/node/openNodeCatalog';

import { buildCatalog } from './buildCatalog';
import { readCurrentEdition } from './fingerprint';
import { runCommand } from './runCommand';
import { SOURCE_FILES, getDataDirectory } from './sourceFiles';
import { brandedImporter } from './sources/branded';
import { cfdImporter } from './sources/cfd';
import { fnddsImporter } from './sources/fndds';
import { menuStatImporter } from './sources/menuStat';
import { sr28Importer } from './sources/sr28';

const IMPORTERS = {
  starter: [sr28Importer],
  full: [sr28Importer, fnddsImporter, menuStatImporter, cfdImporter, brandedImporter],
};

runCommand(async () => {
  const { values } = parseArgs({
    options: { 'if-stale': { type: 'boolean' }, output: { type: 'string' } },
  });
  const outputPath = values.output ?? CATALOG_PATH;
  const dataDirectory = getDataDirectory();
  const hasSources =
    Boolean(process.env.FOOD_DATA_DIRECTORY) ||
    Object.values(SOURCE_FILES).some(({ fileName }) =>
      existsSync(path.join(dataDirectory, fileName)),
    );
  const edition = hasSources ? 'full' : 'starter';

  if (values['if-stale']) {
    const currentEdition = readCurrentEdition(outputPath);
    if (currentEdition === 'full' || currentEdition === edition) return;
  }

  const importers = IMPORTERS[edition];
  const info = await buildCatalog({
    edition,
    importers,
    dataDirectory,
    outputPath,
    log: console.log,
  });
  const megabytes = (statSync(outputPath).size / 1e6).toFixed(1);
  console.log(
    `Wrote the ${edition} catalog to ${outputPath}: ${info.foodCount} foods, ${info.brandCount} brands, ${info.restaurantCount} chains, ${megabytes} MB`,
  );
  if (edition === 'starter')
    console.log('For the full catalog, run "npm run foods:download" and build again.');
});
