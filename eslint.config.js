const js = require('@eslint/js');
const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

// A folder may import only those after it.
const LAYERS = ['screens', 'components', 'hooks', 'utils', 'constants'];

const above = layer => ({
  regex: `^\\.\\./(\\.\\./)*(${['App', ...LAYERS.slice(0, LAYERS.indexOf(layer))].join('|')})(/|\\.|$)`,
  message: `Imports run down, never up: ${LAYERS.join(' > ')}.`,
});
const libraries = { regex: '^[^.]', message: 'Formulas and constants import no library.' };
const react = { regex: '^react$', message: 'React belongs in hooks, components and screens.' };

const forbid = (files, ...patterns) => ({
  files: [files],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = [
  { ignores: ['android', 'ios', 'build', 'dist', 'vendor'] },
  js.configs.recommended,
  ...reactNative,
  {
    rules: {
      'react-native/no-unused-styles': 'error',
      'react/react-in-jsx-scope': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'A phone objects to text outside a Text, which a browser lets pass.',
        },
      ],
    },
    languageOptions: { globals: { TextEncoder: 'readonly' } },
  },
  forbid('src/screens/**', above('screens')),
  forbid('src/components/**', above('components')),
  forbid('src/hooks/**', above('hooks')),
  forbid('src/utils/**', above('utils'), libraries),
  forbid('src/utils/{platform/**,store/**,text/i18n.js}', above('utils'), react),
  forbid('src/constants/**', above('constants'), libraries),
  {
    files: ['tests/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.mjs', '*.config.js', 'web/*.js', '**/*.web.js'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
];
