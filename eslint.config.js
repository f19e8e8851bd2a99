const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  '__tests__/**',
  'e2e/**',
  'server/test/**',
];

const DEV_CODE = {
  regex: '(^|/)(dev|e2e|bench|test|__tests__)(/|$)',
  message: 'Shipped code must not import development or test code.',
};
const SERVER_CODE = {
  regex: '/server/src/',
  message: 'The app reaches the server only through the API.',
};
const NATIVE_CODE = {
  regex: '/native/|device/native$',
  message: 'Only an entry point may import native implementations.',
};

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})/`,
    allowTypeImports: true,
    message: 'Imports go one way: screen, hook, service.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }],
    },
  };
}

function restrictAppImports(files, ...patterns) {
  return restrictImports(files, SERVER_CODE, NATIVE_CODE, ...patterns);
}

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      '**/dist',
      '**/build',
      '**/.expo',
      'test-results',
    ],
  },
  // The Flow plugin crashes ESLint 9, and no file here uses Flow.
  ...reactNativeConfig.filter(block => !block.plugins?.['ft-flow']),
  {
    files: ['**/*.js'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  { rules: { 'react/react-in-jsx-scope': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-console': 'error',
      'react-native/no-color-literals': 'error',
    },
  },
  restrictImports(['index.js', 'server/src/**']),
  restrictAppImports(['App.tsx', 'src/**']),
  restrictAppImports(['src/components/**'], forbidLayers('screens')),
  restrictAppImports(['src/hooks/**'], forbidLayers('screens', 'components')),
  restrictAppImports(
    ['src/services/**'],
    forbidLayers('screens', 'components', 'hooks'),
  ),
  restrictImports(['src/services/device/native/**'], SERVER_CODE),
  restrictImports(['domain/src/**'], {
    regex: '^(?!\\.|zod$)',
    message: 'The domain is pure: it imports only zod.',
  }),
];
