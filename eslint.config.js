import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'e2e/**'];
const forbidImports = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });

export default typescript.config(
  { ignores: ['**/dist/', '**/.next/', '**/.expo/', '**/.cache/', 'data/', '**/*-env.d.ts'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['mobile/**/*.js', '**/*.cjs', ...tests],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['core/**'], ignores: tests, rules: forbidImports('node:*', '@family-office/*') },
  { files: ['mobile/**'], ignores: tests, rules: forbidImports('@family-office/server/*') },
  { files: ['server/**'], rules: forbidImports('@family-office/mobile/*') },
);
