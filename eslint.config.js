import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** `mobile`, `server` and `content` share code only through `core`. */
function restrictWorkspaceImports(workspace, otherWorkspaces) {
  const regex = `^(@sunbula/|(\\.\\./)+)(${otherWorkspaces.join('|')})(/(src|lib|app|components)/|$)`;
  return {
    files: [`${workspace}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/']),
  { files: ['mobile/**'], extends: [expoConfig] },
  typescriptEslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/**'],
    rules: {
      // tsc resolves imports; these rules would parse every dependency again.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['mobile/*.js', 'mobile/**/*.test.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-undef': 'off' },
  },
  restrictWorkspaceImports('core', ['mobile', 'server', 'content']),
  restrictWorkspaceImports('mobile', ['server', 'content']),
  restrictWorkspaceImports('server', ['mobile', 'content']),
  restrictWorkspaceImports('content', ['mobile', 'server']),
);
