const globals = require('globals');

/** The web globals that React Native and Expo add to Hermes, and that the app may therefore use. */
const ON_THE_PHONE = [
  'AbortController',
  'AbortSignal',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'performance',
  'process',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
];

const MISSING_STATICS = {
  Intl: ['Segmenter', 'ListFormat', 'DisplayNames', 'RelativeTimeFormat', 'DurationFormat', 'Locale'],
  Array: ['fromAsync'],
  Object: ['groupBy'],
  Map: ['groupBy'],
  Uint8Array: ['fromBase64'],
  AbortSignal: ['any', 'timeout'],
};

const MISSING_METHODS = ['toSorted', 'toBase64', 'throwIfAborted', 'union', 'intersection', 'difference', 'isSubsetOf'];

const message = 'The browser preview has this, but Hermes cannot be relied on to.';

/** ESLint rules for the code that runs on Hermes. */
module.exports = {
  'no-restricted-globals': [
    'error',
    {
      globals: Object.keys({ ...globals.browser, ...globals.node })
        .filter((name) => !ON_THE_PHONE.includes(name))
        .map((name) => ({ name, message })),
      checkGlobalObject: true,
    },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
      message: 'A phone decodes only UTF-8.',
    },
    {
      selector: 'JSXOpeningElement[name.name=/^(ActivityIndicator|Slider)$/] > JSXAttribute[name.name="aria-label"]',
      message: 'On a phone this component ignores aria-label. Use accessibilityLabel.',
    },
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATICS).flatMap(([object, names]) =>
      names.map((property) => ({ object, property, message })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message })),
  ],
};
