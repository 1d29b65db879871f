import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const mobile = `${import.meta.dirname}/apps/mobile`;
const shippedToPhones = [
  'apps/mobile/{app,src,modules}/**/*.{ts,tsx}',
  'apps/mobile/*.tsx',
  'packages/*/src/**/*.ts',
];
const tests = ['**/*.test.{ts,tsx,mts}', '**/{test,bench}/**/*.{ts,tsx,mts}'];

const features = readdirSync(`${mobile}/src/features`);

// Imports run one way: app → features → application → infrastructure → shared.
const layers = ['app', 'src/features', 'src/application', 'src/infrastructure', 'src/shared'];
const importZones = [
  ...layers.slice(1).map((layer, index) => ({ target: layer, from: layers.slice(0, index + 1) })),
  ...features.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
    message: 'A feature imports no other: navigate to it, or move the common part down.',
  })),
  {
    target: ['app', 'root.tsx', 'src/features', 'src/application', 'src/infrastructure/database'],
    from: ['src/infrastructure/device', 'modules'],
    message: 'Only an entry point imports device adapters.',
  },
  {
    target: ['index.tsx', 'root.tsx', 'app', 'src', 'modules'],
    from: ['dev', 'test', 'bench'],
    message: 'Shipped code imports no development code.',
  },
];

const dropsTheError = 'This drops the error. Send it to the error log, as `logAs` does.';
const notInHermes = 'Hermes, the JavaScript engine on the phone, lacks this.';
const missingProperties = [
  ...['toSorted', 'toBase64', 'fromBase64', 'groupBy', 'fromAsync'].map((property) => ({
    property,
  })),
  ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((rule) => ({ ...rule, message: notInHermes }));

const transaction = `CallExpression:matches(${[
  '[callee.object.name="database"][callee.property.name="write"]',
  '[callee.object.property.name="database"][callee.property.name="write"]',
  '[callee.name="writeWithProfile"]',
].join(', ')})`;

const restrictedSyntax = [
  { selector: 'CatchClause[param=null]', message: dropsTheError },
  {
    selector:
      'CallExpression[callee.property.name="catch"] > ArrowFunctionExpression[params.length=0]',
    message: dropsTheError,
  },
  {
    selector: 'Property[key.name="textTransform"]',
    message: 'It ignores the language of the app, so Turkish loses İ. Use toLocaleUpperCase.',
  },
  {
    selector:
      'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
    message: `Iterator helpers: ${notInHermes}`,
  },
  {
    selector: `${transaction} > :function Identifier[name="database"]`,
    message: 'A transaction holds the lock, so this would wait for ever. Use its `sql`.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/ios/', 'apps/mobile/android/']),
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: mobile } } },
    // The type checker covers these, and they parse every imported package to do it again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [ts.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: shippedToPhones,
    ignores: tests,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message: notInHermes },
        { name: 'crypto', message: notInHermes },
        { name: '__DEV__', message: 'Shipped code has no development mode.' },
      ],
      'no-restricted-properties': [
        'error',
        ...missingProperties,
        { object: 'Promise', property: 'allSettled', message: dropsTheError },
        { object: 'router', property: 'push', message: 'A double tap pushes twice. Use navigate.' },
      ],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {
    files: [
      'apps/mobile/{app,src}/**/*.tsx',
      'apps/mobile/src/features/**/*.ts',
      'apps/mobile/src/**/use-*.ts',
    ],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...restrictedSyntax,
        {
          selector: transaction,
          message:
            'Make this write a named function in application/, and add it to failing-writes.test.ts.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: tests,
    rules: { 'import/no-restricted-paths': ['error', { basePath: mobile, zones: importZones }] },
  },
  {
    files: ['apps/*/dev/**/*.{ts,tsx,mts}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/test/**', '@test/**'],
              message: 'Tests build on dev/, so put the shared part there.',
            },
          ],
        },
      ],
    },
  },
  {
    files: tests,
    extends: [ts.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
