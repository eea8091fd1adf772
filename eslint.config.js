import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** A server module may import only the modules before it. */
const MODULE_ORDER = [
  'audit',
  'agencies',
  'notifications',
  'auth',
  'files',
  'directory',
  'users',
  'credentials',
  'scheduling',
  'messaging',
  'clinical',
  'finance',
  'compliance',
  'sync',
  'home',
];

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

/** Production files never import dev/ or test/; `patterns` adds to that. */
function restrictImports(files, ...patterns) {
  const toolingPattern = {
    regex: '^(\\.\\./)+(dev|test|bench)/',
    message: 'Production code must not import dev/, test/ or bench/.',
  };
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [toolingPattern, ...patterns] }] },
  };
}

function forbidWorkspaces(...names) {
  return {
    regex: `^(@hearthline/|(\\.\\./)+)(${names.join('|')})/`,
    message: 'The phone app and the server share code through contracts only.',
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', '**/*.generated.ts']),
  typescriptEslint.configs.strict,
  {
    files: ['{mobile,dev/preview,test/mobile}/**/*.{ts,tsx}'],
    extends: [expoConfig],
    rules: {
      // The type check resolves imports, and does it much faster than these rules.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports('contracts/**/*.ts', forbidWorkspaces('server', 'mobile')),
  restrictImports('mobile/**/*.{ts,tsx}', forbidWorkspaces('server')),
  restrictImports('server/**/*.ts', forbidWorkspaces('mobile')),
  restrictImports('server/src/infrastructure/**/*.ts', forbidWorkspaces('mobile'), {
    regex: '/modules/',
    message: 'Infrastructure must not import a module.',
  }),
  MODULE_ORDER.slice(0, -1).map((name, index) =>
    restrictImports(`server/src/modules/${name}/**/*.ts`, forbidWorkspaces('mobile'), {
      regex: `^(\\.\\./)+(${MODULE_ORDER.slice(index + 1).join('|')})/`,
      message: `The ${name} module may import only the modules before it in MODULE_ORDER.`,
    }),
  ),
);
