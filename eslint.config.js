import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const STAND_INS = {
  regex: '(^|/)(dev|test|e2e)(/|$)',
  message: 'Release code imports nothing from dev/ or test/. The dev entry hands stand-ins in.',
};
const ICON_BARREL = { name: 'phosphor-react-native', message: 'Import icons singly.' };
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', '**/e2e/**'];

/** Each layer may import only from those after it. */
function layered(root, layers, prefix) {
  const forbid = (files, patterns) => ({
    files: [files],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [{ ...ICON_BARREL, allowTypeImports: true }], patterns: [STAND_INS, ...patterns] },
      ],
    },
  });
  return [
    forbid(`${root}/{src/**/*,index}.{ts,tsx}`, []),
    ...layers.slice(1).map((layer, at) =>
      forbid(`${root}/src/${layer}/**`, [
        {
          regex: `^${prefix}(${layers.slice(0, at + 1).join('|')})/`,
          message: `Imports run one way: ${layers.join(', ')}.`,
        },
      ]),
    ),
  ];
}

const hermesLacks = (what) => `Hermes, the phones' engine, lacks ${what}.`;

export default defineConfig(
  globalIgnores(['**/{dist,.expo,.turbo,test-results}/', '**/{expo-env,uniwind-types}.d.ts']),
  { files: ['apps/mobile/**'], extends: [expo] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // A zod schema and its type share a name, and tsc checks that imports resolve.
      '@typescript-eslint/no-redeclare': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  layered('apps/mobile', ['app', 'components', 'hooks', 'services', 'lib'], '(@/|(\\.\\./)+)'),
  layered('apps/api', ['curator', 'routes', 'services', 'games', 'upstream', 'lib'], '(\\.\\./)+'),
  {
    files: ['apps/mobile/{src,dev}/**', 'packages/contracts/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => ({
          property,
          message: hermesLacks(property),
        })),
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
          (property) => ({ object: 'Intl', property, message: hermesLacks(property) }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[regex.pattern=/\\\\[pP]\\{/]',
          message: hermesLacks('Unicode property escapes in some builds'),
        },
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: hermesLacks('this number format on iOS'),
        },
        {
          selector: 'ImportDeclaration[source.value=/dayjs.plugin.timezone/]',
          message: hermesLacks("what dayjs's timezone plugin needs"),
        },
      ],
    },
  },
  {
    files: [...TESTS, 'apps/mobile/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-undef': 'off' },
  },
);
