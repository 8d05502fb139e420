// Options for ESLint's no-restricted-* rules.

const HERMES_MESSAGE = 'Hermes lacks this API, although Node and Chromium have it.';
const SERVICES_MESSAGE = 'Only src/native may use this. Other code receives PlatformServices.';

export const BARREL_IMPORTS = [
  { name: 'lodash', message: 'Import one function, such as lodash/groupBy.' },
  ...['lucide-react-native', 'lucide-react-native/icons'].map(name => ({
    name,
    allowTypeImports: true,
    message: 'The barrel adds every icon to the bundle. Import lucide-react-native/icons/<name>.',
  })),
];

export const FULL_TIME_ZONE_DATA_IMPORT = {
  name: 'moment-timezone',
  message: 'This adds 0.7 MB of zone data to the bundle. Use shared/time/timeZone.',
};

export const NATIVE_PACKAGE_IMPORTS = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'react-native-bootsplash',
    'react-native-fs',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-modal-datetime-picker',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-quick-*',
  ],
  message: SERVICES_MESSAGE,
};

export const DEVICE_API_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['Appearance', 'AppState', 'useColorScheme'],
    message: SERVICES_MESSAGE,
  },
  {
    name: '@react-native-community/hooks',
    importNames: ['useAppState'],
    message: SERVICES_MESSAGE,
  },
];

export const UNAVAILABLE_GLOBALS = [
  { name: 'TextDecoder', message: HERMES_MESSAGE },
  ...[
    'Buffer',
    'document',
    'indexedDB',
    'localStorage',
    'location',
    'navigator',
    'sessionStorage',
    'window',
  ].map(name => ({
    name,
    message: 'The phone app has no DOM or Node globals.',
  })),
];

export const UNAVAILABLE_PROPERTIES = [
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

export const WEB_BRANCH_SYNTAX = [
  'BinaryExpression[left.property.name="OS"][right.value="web"]',
  'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
].map(selector => ({ selector, message: 'The phone app has no web branch. Use a stand-in.' }));

export const PHYSICAL_DIRECTION_SYNTAX = [
  'ObjectExpression > Property[key.name=/^(left|right|(margin|padding|border\\w*)(Left|Right)\\w*)$/]',
].map(selector => ({ selector, message: 'Use start and end, which follow the text direction.' }));

export const THEME_VALUE_SYNTAX = [
  'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  'Property[key.name=/color$/i] > Literal[value=/^(black|white)$/]',
  'JSXAttribute[name.name=/^(fill|stroke)$|color$/i] > Literal[value=/^(black|white)$/]',
  'Property[key.name="fontSize"] > Literal',
  'JSXAttribute[name.name="fontSize"] > JSXExpressionContainer > Literal',
].map(selector => ({ selector, message: 'Take colors and font sizes from src/shared/theme.' }));
