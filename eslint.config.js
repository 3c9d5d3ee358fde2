const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const FIREBASE_PACKAGES = ['firebase/*', '@/vendor/firestore', 'firebase-admin', 'firebase-functions'];
const BARREL_IMPORTS = ['zod', 'date-fns', 'date-fns/locale', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by path (date-fns/format): the package root adds its whole content to the bytecode.',
}));
const VENDOR_IMPORTS = ['zod/mini', 'firebase/firestore', 'fflate', 'd3-array', 'd3-shape'].map((name) => ({
  name,
  message: 'Import it from "@/vendor/": a direct import adds a second, complete copy to the bytecode.',
}));

function restrictImports(files, directories, packages = [], paths = [...BARREL_IMPORTS, ...VENDOR_IMPORTS]) {
  const group = [...directories.map((directory) => `@/${directory}/*`), ...packages];
  const patterns = [
    { group, message: 'Imports run one way: app → components → hooks → lib → domain, and functions → domain.' },
    { regex: '^(\\.\\./)+(dev|app|components|hooks|lib|domain)/', message: 'Import other layers through "@/".' },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { paths, patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'tmp/', '**/generated/', 'expo-env.d.ts'] },
  expoConfig,
  {
    rules: {
      // TypeScript and the bundlers report these, and the rules parse every imported package a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**', 'benchmarks/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index.tsx'], ['dev', 'functions']),
  restrictImports(['app/**'], ['dev', 'functions'], FIREBASE_PACKAGES),
  restrictImports(['components/**'], ['dev', 'functions', 'app'], FIREBASE_PACKAGES),
  restrictImports(['hooks/**'], ['dev', 'functions', 'app', 'components'], FIREBASE_PACKAGES),
  restrictImports(['lib/**', 'constants/**'], ['dev', 'functions', 'app', 'components', 'hooks'], FIREBASE_PACKAGES),
  restrictImports(['lib/api/**'], ['dev', 'functions', 'app', 'components', 'hooks']),
  restrictImports(['functions/**'], ['dev', 'app', 'components', 'hooks', 'lib'], [], BARREL_IMPORTS),
  restrictImports(
    ['domain/**'],
    ['dev', 'functions', 'app', 'components', 'hooks', 'lib'],
    [...FIREBASE_PACKAGES, 'react', 'react-native', 'expo*', 'node:*'],
  ),
]);
