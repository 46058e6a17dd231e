const TESTS = ['**/*.test.*', '**/testing/**', 'test/**', 'e2e/**'];

/** Libraries that talk to phone hardware or the OS. */
const NATIVE = [
  '@dr.pogodin/react-native-fs',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sayem314/*',
  'axios',
  'react-native-background-actions',
  'react-native-file-viewer',
  'react-native-localize',
  'react-native-sound',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera*',
  'react-native-wifi-reborn',
  'react-native-zeroconf',
];
const REACT = ['react', 'react-*', '@react-*', '@rneui/*'];

const forbid = (...groups) => ({
  'no-restricted-imports': [
    'error',
    {patterns: groups.map(([group, message]) => ({group, message}))},
  ],
});
const onlyPlatform = [NATIVE, 'Only platform/ talks to the phone.'];

/** The parts of src/, top first. Each imports only those that follow it. */
const LAYERS = [
  'app',
  'simulator',
  'watch',
  'setup',
  'sites',
  'firmware',
  'discovery',
  'settings',
  'coldChain',
  'backup',
  'tanks',
  'charts',
  'files',
  'monitors',
  'history',
  'devices',
  'components',
  'hooks',
  'storage',
  'runtime',
  'protocol',
  'theme.ts',
  'analysis',
  'platform',
  'strings',
  'tools',
  'types.ts',
  'assets',
];
/** Each of these is imported only through its index.ts and ui.ts. */
const CAPABILITIES = LAYERS.slice(
  LAYERS.indexOf('watch'),
  LAYERS.indexOf('components'),
);
const onlyPublic = [
  CAPABILITIES.flatMap(name => [`/${name}/*`, `!/${name}/ui`]),
  "Import from the capability's index.ts or ui.ts.",
];
const layers = LAYERS.map((part, index) => ({
  target: `./src/${part}`,
  from: './src',
  except: LAYERS.slice(index).map(below => `./${below}`),
  message: 'Imports run one way: see docs/architecture.md.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['dist', 'android', 'ios', 'test-results'],
  settings: {
    'import/resolver': {typescript: {project: './tsconfig.json'}},
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/extensions': ['.ts', '.tsx'],
  },
  rules: {
    'react-hooks/rules-of-hooks': 'error',
    'react-hooks/exhaustive-deps': 'error',
    'react/react-in-jsx-scope': 'off',
    'no-bitwise': 'off',
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      parserOptions: {sourceType: 'module'},
    },
    {
      files: ['src/**', 'cli/**', 'standin/**', 'web/**'],
      excludedFiles: TESTS,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layers,
              {
                target: './src/simulator',
                from: './src',
                except: ['./simulator'],
              },
              {target: './src/analysis', from: './src/platform'},
              {target: './standin', from: './src', except: ['./simulator']},
            ],
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: [...TESTS, 'src/platform/**'],
      rules: {'no-console': 'error', ...forbid(onlyPlatform, onlyPublic)},
    },
    {
      files: ['src/{analysis,protocol,simulator,tools,strings}/**'],
      excludedFiles: TESTS,
      rules: forbid(onlyPlatform, [REACT, 'This layer is free of React.']),
    },
    {
      files: ['src/**/*.ts'],
      excludedFiles: [...TESTS, '**/index.ts', '**/screens.ts', '**/use*.ts'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ImportDeclaration[source.value=/Screen$/]',
            message: 'Logic does not import screens.',
          },
        ],
      },
    },
  ],
};
