import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { keepDraft } from '@/lib/actions/saveEntries';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { typedDraft } from '@/tests/support/editor';
import { renderApp } from './support/app';

let mockBroken;

function mockPart(name) {
  function Part() {
    if (mockBroken === name) throw new Error('Broken on purpose');
    return null;
  }
  return { [name]: Part };
}

jest.mock('@/components/editor/NoteCard', () => mockPart('NoteCard'));
jest.mock('@/components/profile/HealthSync', () => mockPart('HealthSync'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

// React reports each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

const reading = (diary) => addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 123 })]);

async function press(name) {
  const control = await screen.findByRole('button', { name }, { timeout: 5000 });
  await act(async () => fireEvent.press(control));
}

test('leaving an editor that has crashed asks before its draft is dropped', async () => {
  mockBroken = 'NoteCard';
  const fill = (diary) =>
    keepDraft(diary, { draft: typedDraft({ glucose: '142' }), changedAtMs: Date.parse(NOW) });
  await renderApp({ fill });
  await press('Go to Diary');
  await press('Discard');
  expect(await screen.findByRole('button', { name: 'Add entry' })).toBeTruthy();
});

test('a crash outside every screen still leaves a way to export', async () => {
  mockBroken = 'HealthSync';
  await renderApp({ fill: reading });
  await press('Try again');
  expect(screen.queryByRole('button', { name: 'Go to Diary' })).toBeNull();
  await press('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain(',123,');
});
