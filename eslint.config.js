const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const imports = expo.find(({ plugins }) => plugins?.import).plugins.import;

const TESTS = ['**/*.spec.{ts,tsx}', '**/test/**', 'e2e/**'];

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
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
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
