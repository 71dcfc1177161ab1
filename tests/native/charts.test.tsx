import { beforeEach, expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { printer } from '@/lib/platform/print/printer';
import { fillDiary } from '@/tests/support/generatedDiary';
import { renderApp } from './support/app';

// The file system is Expo's own in-memory one. tsc checks the adapter's options against expo-print's types.
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  shareAsync.mockReset().mockResolvedValue();
  printAsync.mockReset().mockResolvedValue();
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, '3f2a.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function openCharts() {
  await renderApp({
    path: '/charts',
    settings: { chartPeriod: 30 },
    fill: (diary) => fillDiary(diary, { count: 200 }),
  });
  fireEvent(await screen.findByTestId('pane'), 'layout', { nativeEvent: { layout: { width: 366 } } });
}

test('the charts draw, and a day opens from a table', async () => {
  await openCharts();
  for (const name of [/^Typical day, from/, /^Trend\./, /^Daily insulin/]) {
    expect(await screen.findByRole('img', { name })).toBeTruthy();
  }
  await press('button', 'Trend: show as a table');
  await press('button', /^Tue 5 Jan/);
  expect(await screen.findByRole('img', { name: /^Timeline\. 4\sreadings/ })).toBeTruthy();
});

test('Share offers an A4 PDF under a name that says what it is', async () => {
  await openCharts();
  await press('button', 'Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/glucose-report-2027-01-06-30d\.pdf$/);
  expect(options).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(await new File(uri).text()).toContain('Key numbers');
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842, textZoom: 100 });
});

test('a report that cannot be written says why, and Share works again', async () => {
  await openCharts();
  printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await press('button', 'Share');
  expect(await screen.findByText(/^No report was made\. The phone’s storage is full/)).toBeTruthy();
  await press('button', 'Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});

test('cancelling the print dialog is no failure, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await printer.print('<p>');
  expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/^file:.*\.pdf$/) });
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printer.print('<p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
