import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const ON_SQLITE = ['lib/{storage,actions}/**/*.test.ts', 'tests/!(nativeConfig|contrast).test.ts'];

const asPhone = (PHONE: string, TZ: string, include: string[]) => ({
  extends: true as const,
  test: { name: PHONE, env: { PHONE, TZ }, include },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    setupFiles: ['tests/support/setup.ts'],
    isolate: false,
    testTimeout: 600_000,
    // What meets SQLite runs twice: as each phone binds numbers, and west and east of UTC.
    projects: [
      asPhone('ios', 'America/Los_Angeles', [
        '{lib,components,locales,scripts}/**/*.test.ts',
        'tests/*.test.ts',
      ]),
      asPhone('android', 'Asia/Tokyo', ON_SQLITE),
    ],
  },
});
