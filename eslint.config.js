const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}'];
const forbid = (target, from) => ({ target, from });

const HERMES_GAPS = {
  selector: 'Identifier[name=/^(RelativeTimeFormat|signDisplay)$/]',
  message: 'Hermes may lack this.',
};

const DIVISION_TESTS = [
  ':matches(BinaryExpression, SwitchCase, ArrayExpression) > Literal[value=/^([SC]\\d+|c8|c10|simple)$/]',
  'Property[key.name=/^[SC]\\d+$/]',
  'CallExpression > MemberExpression > MemberExpression.object[property.name=/^(code|division)$/]',
].map((selector) => ({
  selector,
  message: 'Only src/utils/divisions tells divisions apart. Give DivisionDef the fact that you need.',
}));

module.exports = defineConfig([
  { ignores: ['dist', '.build', '.expo', 'android', 'ios'] },
  expo,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['src/**', 'components/**'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // The React Compiler silently skips a function that it cannot compile.
      'react-hooks/todo': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbid('./components', './src'),
            forbid('./src/hooks', ['./src/components', './components']),
            forbid('./src/context', ['./src/components', './src/hooks']),
            forbid('./src/utils', ['./src/components', './src/hooks', './src/context', './components']),
            forbid(
              ['./src/!(utils)/**', './src/utils/*.ts', './src/utils/!(platform)/**'],
              './src/utils/platform',
            ),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(expo-(print|sharing|file-system|document-picker|haptics)|@react-native-async-storage/)',
              message: 'Device services belong in src/utils/platform.',
            },
          ],
        },
      ],
      'no-restricted-syntax': ['error', HERMES_GAPS, ...DIVISION_TESTS],
    },
  },
  {
    files: ['src/utils/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'src/utils is plain TypeScript.' }] },
      ],
    },
  },
  {
    files: ['src/utils/divisions/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', HERMES_GAPS] },
  },
  { files: ['src/utils/platform/**'], rules: { 'no-restricted-imports': 'off' } },
]);
