import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

/** Lists the source files of the exported bundle of `platform`, relative to the project root. */
function listBundledFiles(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
// Expo ships the Hermes compiler for Linux only as an x64 binary.
const bytecodeOption =
  process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
execSync(
  `expo export ${platformOptions} ${bytecodeOption} --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: 'inherit',
  },
);

for (const platform of PLATFORMS) {
  const files = listBundledFiles(platform);
  if (!files.includes('/src/registerApp.tsx')) {
    throw new Error(
      `The ${platform} source map does not list /src/registerApp.tsx; its paths have another form.`,
    );
  }
  const devFiles = files.filter((file) => file.startsWith('/dev/'));
  if (devFiles.length > 0)
    throw new Error(`The ${platform} bundle contains ${devFiles.join(', ')}.`);
  console.log(`The ${platform} bundle has ${files.length} modules, none from dev/.`);
}
