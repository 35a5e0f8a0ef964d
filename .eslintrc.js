const fs = require('node:fs');
const path = require('node:path');

// Each layer of js/ and what it may import from the others. See docs/architecture.md.
const layers = {
  catalog: [],
  wording: [],
  time: [],
  record: ['catalog', 'time'],
  storage: ['catalog', 'record'],
  device: [],
  state: ['catalog', 'device', 'record', 'storage'],
  theme: ['device'],
  prompts: [],
  controls: ['catalog', 'device', 'prompts', 'theme', 'time', 'wording'],
  screens: ['catalog', 'controls', 'device', 'prompts', 'record', 'state', 'theme', 'time', 'wording'],
};

const zone = (target, from, allowed) => ({
  target: path.join(__dirname, target),
  from: path.join(__dirname, from),
  except: allowed.map((name) => `./${name}`),
});

const screens = fs.readdirSync(path.join(__dirname, 'js/screens'));
const zones = [
  ...Object.entries(layers).map(([layer, allowed]) => zone(`js/${layer}`, 'js', [layer, ...allowed])),
  ...screens.map((screen) => zone(`js/screens/${screen}`, 'js/screens', [...new Set([screen, 'common'])])),
  zone('scripts', 'e2e', []),
  zone('e2e', 'bench', []),
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  globals: {performance: 'readonly', TextDecoder: 'readonly', TextEncoder: 'readonly'},
  ignorePatterns: ['android/', 'ios/', 'dist/', 'build/', 'coverage/', 'test-results/', '!.*.js'],
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones}],
    'no-undef': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  settings: {'import/ignore': ['node_modules']},
  overrides: [
    {
      files: ['js/{catalog,wording,time,record,storage}/**'],
      rules: {'no-restricted-imports': ['error', {patterns: ['react', 'react-native', 'zustand']}]},
    },
    {
      files: ['js/{state,theme,prompts,controls,screens,shell}/**'],
      rules: {'no-restricted-imports': ['error', {paths: [{name: 'react-native', importNames: ['Platform']}]}]},
    },
    {files: ['*.web.js', 'web/**', 'e2e/**', 'bench/**'], env: {browser: true}},
    {
      files: ['*.config.js', '.*.js', '{bench,bin,e2e,plugins,scripts,web}/**', 'js/__tests__/**'],
      env: {node: true},
    },
  ],
};
