// Metro cannot bundle sqlite-wasm, so the preview serves it from public/.
const { cpSync } = require('node:fs');
const path = require('node:path');

const packageDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/package.json'));
cpSync(path.join(packageDirectory, 'dist'), path.join(__dirname, 'public', 'sqlite'), {
  recursive: true,
});
