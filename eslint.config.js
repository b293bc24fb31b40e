import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** `mobile`, `server` and `content` share code only through `core` and, in Node, `runtime`. */
function restrictWorkspaceImports(workspace, otherWorkspaces) {
  const regex = `^(@sunbula/|(\\.\\./)+)(${otherWorkspaces.join('|')})(/(src|lib|app|components)/|$)`;
  return {
    files: [`${workspace}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex }] }] },
  };
}

/** Forbids `pattern` in regular expression literals and in the strings that they are built from. */
function restrictRegexSyntax(pattern, message) {
  const selectors = ['Literal[regex.pattern', 'Literal[value', 'TemplateElement[value.raw'];
  return { selector: selectors.map((selector) => `${selector}=${pattern}]`).join(), message };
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
  {
    files: ['core/**', 'mobile/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        restrictRegexSyntax(/\(\?<[=!]/, 'A lookbehind is a syntax error before Safari 16.4.'),
        restrictRegexSyntax(/\(\?<\w/, 'On Hermes, matchAll returns no `groups`. Use numbered groups.'),
      ],
    },
  },
  restrictWorkspaceImports('core', ['mobile', 'server', 'content', 'runtime']),
  restrictWorkspaceImports('runtime', ['mobile', 'server', 'content']),
  restrictWorkspaceImports('mobile', ['server', 'content', 'runtime']),
  restrictWorkspaceImports('server', ['mobile', 'content']),
  restrictWorkspaceImports('content', ['mobile', 'server']),
);
