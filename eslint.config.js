const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const fs = require('node:fs');
const path = require('node:path');
const typescript = require('typescript-eslint');

const layers = require('./backend/layers');

const imports = expo.find(({ plugins }) => plugins?.import).plugins.import;

const TESTS = ['**/*.spec.{ts,tsx}', '**/test/**', 'e2e/**'];

const folder = (name) => `backend/src/${name}`;

// Each folder may import only those below it, so a new one reaches nothing, and is reached by nothing, until it has a layer.
const PLATFORM = ['common', 'config', 'migrations'];
const upwardImports = fs
  .readdirSync(path.join(__dirname, folder('')), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== 'cli')
  .map(({ name }) => {
    const layer = layers.findIndex((names) => names.includes(name));
    return {
      target: folder(name),
      from: folder(''),
      except: [...new Set([name, ...PLATFORM, ...layers.slice(0, Math.max(layer, 0)).flat()])],
      message: 'A folder imports only from the layers below it. See backend/layers.js.',
    };
  });

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'data']),
  { files: ['mobile/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{domain,backend,mobile}/src/**/*.{ts,tsx}', 'bench/*.ts'],
    ignores: TESTS,
    plugins: { import: imports },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: upwardImports }],
    },
  },
  {
    files: ['backend/src/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name="save"]',
          message:
            "TypeORM's save() opens a transaction outside the database lock and loses writes. Use insert or update.",
        },
      ],
    },
  },
  {
    files: ['backend/src/**/*.ts'],
    ignores: [...TESTS, 'backend/src/common/database/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'isPostgres', message: 'What differs between the engines belongs in common/database.' },
      ],
    },
  },
  {
    files: ['{domain,mobile}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({
          property,
          message: "Hermes, the phones' engine, lacks it.",
        })),
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { 'no-unused-vars': 'error' },
  },
);
