const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const DEV_IMPORTS = ['@dev/*', '**/dev/*'];
const FRAMEWORK_IMPORTS = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', 'drizzle-orm*'];

/** Forbids `files` to import the given `layers` of src/, `packages`, or anything from dev/. */
function restrictImports(files, layers, packages = []) {
  const group = [...DEV_IMPORTS, ...layers.map((layer) => `@/${layer}/*`), ...packages];
  const message = 'This import breaks the dependency direction in docs/architecture.md.';
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const UI_LAYERS = ['app', 'components', 'hooks', 'theme'];
const DATA_LAYERS = ['db', 'foods', 'catalog', 'sync', 'api', 'services', 'stores'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/public/', 'server/', 'src/api/generated/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { typed: typescriptEslint.plugin },
    rules: {
      // tsc reports unresolved modules, and the generated catalog asset may not exist yet.
      'import/no-unresolved': 'off',
      'typed/await-thenable': 'error',
      'typed/consistent-type-imports': 'error',
      'typed/no-explicit-any': 'error',
      'typed/no-floating-promises': 'error',
      'typed/no-misused-promises': 'error',
      'typed/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'e2e/**'],
    rules: { 'typed/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  restrictImports(['index.tsx', 'src/**'], []),
  restrictImports(['src/components/**'], ['app', 'db']),
  restrictImports(['src/app/**'], ['db']),
  restrictImports(['src/hooks/**'], ['app', 'components']),
  restrictImports(['src/{db,foods,catalog,sync,api}/**'], UI_LAYERS),
  restrictImports(['src/domain/**'], [...UI_LAYERS, ...DATA_LAYERS], FRAMEWORK_IMPORTS),
]);
