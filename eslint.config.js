import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const APPS = {
  regex: '^@shop/(api|mobile|console|cli)|/apps/',
  message: 'Apps share code through packages.',
};
const DEMO = { regex: '^@shop/demo|/demo/', message: 'Nothing here knows of the demo.' };
const MODULE_INSIDES = {
  regex: String.raw`^\.\./(?!\.)([^/]+)/(?!\1\.ts$)`,
  message: "Use another module through its main file, which bears the module's name.",
};
const MODULES = { regex: '/modules/', message: 'The platform knows no module.' };

function forbidImports(files, ...patterns) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'test-results/', 'apps/mobile/{ios,android}/']),
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  { files: ['**/*.{ts,tsx}'], ignores: ['apps/mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  forbidImports(['apps/**', 'packages/**'], APPS, DEMO),
  forbidImports(['apps/api/src/platform/**'], APPS, DEMO, MODULES),
  forbidImports(['apps/api/src/modules/*/*.ts'], APPS, DEMO, MODULE_INSIDES),
);
