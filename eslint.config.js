const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Forbids the `layer` directory of `src/` to import from the `higherLayers` directories. */
function createLayerZone(layer, higherLayers) {
  return {
    target: `./src/${layer}`,
    from: higherLayers.map((higherLayer) => `./src/${higherLayer}`),
    message: 'Imports point one way: screens, components, hooks, then api and services.',
  };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'src/api/generated/', 'playwright-report/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and they parse every dependency on each run.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand stand-ins in from dev/.' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './e2e'] },
            createLayerZone('components', ['screens']),
            createLayerZone('shared', ['screens', 'components']),
            createLayerZone('hooks', ['screens', 'components']),
            createLayerZone('store', ['screens', 'components', 'hooks']),
            createLayerZone('api', ['screens', 'components', 'hooks', 'store']),
            createLayerZone('services', ['screens', 'components', 'hooks', 'store']),
          ],
        },
      ],
    },
  },
]);
