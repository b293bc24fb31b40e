import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  // Reading or loading every lesson takes minutes on a slow machine.
  test: { include: ['**/*.test.ts'], testTimeout: 600_000, hookTimeout: 600_000 },
});
