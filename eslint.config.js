const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const developmentImports = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|e2e|bench)/',
  message: 'Production code must not import development code.',
};

const nativeImports = {
  regex: '(^|/)(modules/|services/native/)|^\\./native/',
  message:
    'Only index.tsx and src/services/native/ import code that needs our native modules.',
};

const platformImports = {
  regex:
    '^(react|expo|@expo|@react|zustand)|/(app|config|providers|services|state|storage|utils)/',
  message: 'src/domain/ must not depend on a framework or an outer layer.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  { rules: { curly: ['error', 'multi-line'] } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  restrictImports(['src/**'], [developmentImports, nativeImports]),
  restrictImports(
    ['index.tsx', 'modules/**', 'src/services/native/**'],
    [developmentImports],
  ),
  restrictImports(
    ['src/domain/**'],
    [developmentImports, nativeImports, platformImports],
  ),
]);
