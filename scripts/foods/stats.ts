/** `npm run -s foods:stats` prints the built catalog's figures as JSON. */
import { statSync } from 'node:fs';

import { CATALOG_PATH, openNodeCatalog } from '@dev/node/openNodeCatalog';

import { runCommand } from './runCommand';

runCommand(async () => {
  const { foodCount, brandCount, restaurantCount, barcodeCount, dbVersion } =
    await openNodeCatalog().getInfo();
  const sizeBytes = statSync(CATALOG_PATH).size;
  console.log(
    JSON.stringify({ foodCount, brandCount, restaurantCount, barcodeCount, sizeBytes, dbVersion }),
  );
});
