const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'store', 'engine'];
const PRODUCTION_PATHS = [...LAYERS, 'constants', 'services', 'modules', 'plugins', 'index.ts'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const zones = [
  { target: PRODUCTION_PATHS, from: ['dev', 'test', 'benchmarks'] },
  { target: ['engine'], from: ['services', 'modules', 'constants'] },
  { target: LAYERS, from: ['modules', 'services/device'] },
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
];

module.exports = defineConfig([
  globalIgnores(['android', 'build', 'test-results', '**/.expo', '**/dist', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: PRODUCTION_PATHS.map((path) => (path.endsWith('.ts') ? path : `${path}/**`)),
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // Console output reaches logcat, where message text must never appear.
      'no-console': 'error',
    },
  },
  {
    files: ['engine/**', 'store/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-native*', 'expo', 'expo-*', '@expo/*'] },
      ],
      'no-restricted-globals': ['error', 'performance', 'setTimeout', 'setInterval'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time as a parameter or from the Clock service.',
        },
      ],
    },
  },
]);
