/** `npm run foods:download` fetches the sources of the full catalog. */
import { downloadFile } from './downloadFile';
import { runCommand } from './runCommand';
import { SOURCE_FILES, getDataDirectory } from './sourceFiles';

runCommand(async () => {
  const directory = getDataDirectory();
  for (const source of Object.values(SOURCE_FILES))
    await downloadFile(source, directory, console.log);
  console.log(`The sources are in ${directory}. Next, run "npm run foods:build".`);
});
