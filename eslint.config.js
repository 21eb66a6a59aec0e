const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'utils',
  'constants',
].map((name) => `./${name}`);
const PRODUCTION_CODE = [...LAYERS, './adapters', './functions', './App.js', './index.js'];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: [...LAYERS, './App.js'], from: './adapters' },
  { target: PRODUCTION_CODE, from: ['./dev', './__tests__', './benchmarks'] },
  {
    target: [...LAYERS, './adapters'],
    from: './functions',
    except: ['./shared', './node_modules'],
  },
  { target: './functions', from: [...LAYERS, './adapters'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/.data/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['{screens,components,hooks,navigation,stores}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['firebase/*'], message: 'Access Firebase through services/.' }] },
      ],
    },
  },
  {
    files: ['functions/**', 'dev/**', 'benchmarks/**', '__tests__/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
]);
