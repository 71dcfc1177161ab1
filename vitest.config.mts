import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    include: ['{lib,components,locales,scripts,tests}/**/*.test.ts'],
    exclude: ['tests/native/**'],
    setupFiles: ['tests/support/seedProperties.ts'],
    testTimeout: 120_000,
  },
});
