import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const iconBarrelImport = {
  name: 'phosphor-react-native',
  allowTypeImports: true,
  message: 'Import phosphor-react-native/src/icons/<Name>: the barrel adds 6 MB to the bundle.',
};
const dateBarrelImport = {
  name: 'date-fns',
  message: 'Import date-fns/<function>: the barrel adds every function to the bundle.',
};
const phoneNumberBarrelImport = {
  name: 'libphonenumber-js',
  message: 'Import libphonenumber-js/min/es6, which omits the deprecated functions and polyfills.',
};
const alertImport = {
  name: 'react-native',
  importNames: ['Alert'],
  message: 'Use the dialog in src/ui.',
};
const devImport = {
  regex: '(^|/)(dev|e2e)(/|$)',
  message: 'Production code must not import from dev/ or e2e/. Pass an adapter to startApp.',
};
const doubleCast = {
  selector: 'TSAsExpression > TSAsExpression',
  message: 'A double cast hides a type error. Narrow the value or correct its type.',
};
const browserBranch = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Production code must not branch on the browser. Use an adapter.',
};

export default defineConfig(
  globalIgnores(['server', '**/dist', '**/.expo', 'ios', 'android', 'src/api/schema.d.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'max-depth': ['error', 3],
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', { max: 80, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 4],
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: [iconBarrelImport] }],
      'no-restricted-syntax': ['error', doubleCast],
      'no-warning-comments': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro resolves bundled assets through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|wav|mp3)$'] }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-imports': [
        'error',
        {
          paths: [iconBarrelImport, dateBarrelImport, phoneNumberBarrelImport, alertImport],
          patterns: [devImport],
        },
      ],
      'no-restricted-syntax': ['error', doubleCast, browserBranch],
    },
  },
  {
    files: ['**/*.{test,spec}.{ts,tsx}'],
    rules: { 'max-lines-per-function': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
