import { expect, test } from 'vitest';
import { BASAL, RAPID } from '@/tests/support/diary';
import { nameProblem } from './medicationForm';

test.each([
  [{ name: ' \n' }, 'nameMissing'],
  [{ name: 'x'.repeat(41) }, 'nameTooLong'],
  [{ name: '💉'.repeat(40) }, null],
  [{ name: ' FIASP ' }, 'nameTaken'],
  [{ name: 'Fiasp', kind: 'basal' }, null],
  [{ ...RAPID, name: 'FIASP' }, null],
  [{ name: 'Tresiba', kind: 'basal' }, null],
])('%j has the problem %s', (form, problem) => {
  expect(nameProblem({ kind: 'rapid', ...form }, [RAPID, { ...BASAL, archived: true }])).toBe(problem);
});
