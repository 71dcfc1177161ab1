import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { CSV_HEADER } from '@/tests/support/csv';
import { hasPublicData, publicDataPath } from '@/tests/support/publicData';

const folder = mkdtempSync(join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(folder, { recursive: true }));

const inspect = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/inspect.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: folder },
  });

test('--export prints the export of a file named from the user’s folder', () => {
  writeFileSync(join(folder, 'one.csv'), 'Carbs (g);Timestamp\n7,5;31.01.2024 08:30 +01:00\n');
  const { status, stdout } = inspect('one.csv', '--export');
  expect(stdout).toBe(`\ufeff${CSV_HEADER}\r\n2024-01-31T08:30:00+01:00,,,7.5,,,,\r\n`);
  expect(status).toBe(0);
});

test('a refused file exits 1 with the user’s message', () => {
  writeFileSync(join(folder, 'other.csv'), 'name,price\ntea,3\n');
  const { status, stdout, stderr } = inspect('other.csv');
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toMatch(/^Nothing was imported\. The file has no header row/);
});

describe.skipIf(!hasPublicData)('the public diaries', () => {
  test('give their published figures', () => {
    const { files } = JSON.parse(readFileSync(publicDataPath('expected.json'), 'utf8'));
    expect(Object.keys(files)).toContain('t1d-sensor.csv');
    for (const [name, expected] of Object.entries(files)) {
      const { invalid_reasons: reasons, ...figures } = JSON.parse(inspect(publicDataPath(name)).stdout);
      expect(Object.keys(figures)).toHaveLength(12);
      expect(Object.keys(reasons)).toEqual(Object.keys(expected.invalid_reasons));
      for (const [key, value] of Object.entries(figures)) {
        const wanted = expected[key];
        expect(value, `${key} of ${name}`).toEqual(
          typeof wanted === 'number' ? expect.closeTo(wanted, 9) : wanted,
        );
      }
    }
  });
});
