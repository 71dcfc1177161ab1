import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { CSV_HEADER } from '@/tests/support/csv';
import { openTestDiary } from '@/tests/support/diary';
import { hasPublicData, publicDataPath } from '@/tests/support/publicData';
import { bytesAsFile } from './bytesAsFile';
import { diaryFigures } from './diaryFigures';
import { importUnasked } from './inspectImport';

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
  expect(stderr).toMatch(/^Nothing was imported\. Mark the column that holds the date/);
});

test('a question with no proposal exits 1 and names the option that answers it', () => {
  writeFileSync(join(folder, 'own.csv'), 'a,b,c,d\n01/02/2024,8:30,5.5,4\n');
  const answers = ['--columns', 'date,time,glucose,insulin', '--dates', 'monthFirst', '--insulin', 'basal'];
  for (const given of [0, 2, 4]) {
    const { status, stderr } = inspect('own.csv', ...answers.slice(0, given));
    expect([status, stderr]).toEqual([1, expect.stringContaining(answers[given])]);
  }
  expect(inspect('own.csv', ...answers, '--export').stdout).toMatch(
    /2024-01-02T08:30.*,99,,,4,Basal insulin,basal,/,
  );
});

/** What the command prints, without the second that each start of Node costs. */
async function figuresOf(name, answers) {
  const diary = await openTestDiary({ zone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  return diaryFigures(
    diary,
    await importUnasked(diary, bytesAsFile(readFileSync(publicDataPath(name))), answers),
  );
}

test('the figures are printed as JSON', () => {
  writeFileSync(join(folder, 'fasting.csv'), `${CSV_HEADER}\n2024-01-31T08:30:00+01:00,162,fasting,,,,,\n`);
  expect(JSON.parse(inspect('fasting.csv').stdout)).toMatchObject({
    mean_mgdl: 162,
    targets: { fasting: { over: 1 } },
  });
});

describe.skipIf(!hasPublicData)('the public diaries', () => {
  test('give their published figures', async () => {
    const { files } = JSON.parse(readFileSync(publicDataPath('expected.json'), 'utf8'));
    expect(Object.keys(files)).toContain('t1d-sensor.csv');
    for (const [name, expected] of Object.entries(files)) {
      const { invalid_reasons: reasons, targets: _, ...figures } = await figuresOf(name);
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

test.skipIf(!hasPublicData)('other apps’ public files give their figures', async () => {
  const samples = JSON.parse(readFileSync(publicDataPath('../imports/expected.json'), 'utf8'));
  expect(Object.keys(samples)).toContain('clarity-mgdl.csv');
  for (const [name, { mean_mgdl: mean, ...counts }] of Object.entries(samples)) {
    const columns = name === 'sheet-own-names.csv' ? ['date', 'time', 'glucose'] : undefined;
    const figures = await figuresOf(`../imports/${name}`, { columns });
    expect(figures, name).toMatchObject({
      ...counts,
      mean_mgdl: expect.closeTo(mean, 2),
      invalid_rows: [],
    });
  }
});
