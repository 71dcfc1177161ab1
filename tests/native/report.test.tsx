import { beforeEach, expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { useDevice } from '@/lib/hooks/core/device';
import { printer } from '@/lib/platform/print/printer';
import { fillDiary } from '@/tests/support/generatedDiary';
import { renderApp } from './support/app';

// The file system is Expo's own in-memory one. tsc checks the adapter's options against expo-print's types.
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function writePdf({ html }) {
  const file = new File(Paths.cache, '3f2a.pdf');
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
}

beforeEach(() => {
  shareAsync.mockReset().mockResolvedValue();
  printAsync.mockReset().mockResolvedValue();
  printToFileAsync.mockReset().mockImplementation(writePdf);
});

function openCharts() {
  const fill = (diary) => fillDiary(diary, { count: 200 });
  return renderApp({ path: '/charts', settings: { chartPeriod: 30 }, fill });
}

async function share() {
  const control = await screen.findByRole('button', { name: 'Share' });
  await act(async () => fireEvent.press(control));
}

test.each([
  ['GB', { width: 595, height: 842 }],
  ['US', { width: 612, height: 792 }],
])(
  'in %s, Share offers a PDF on that paper, under a name that says what it is',
  async (regionCode, paper) => {
    await openCharts();
    act(() => useDevice.setState({ regionCode }));
    await share();
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
    const [uri, options] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/^file:.*\/glucose-report-2027-01-06-30d\.pdf$/);
    expect(options).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    expect(await new File(uri).text()).toContain('Key numbers');
    // iOS would take `margins` off the paper, and WebKit those of `@page` off what is left.
    const html = expect.stringMatching(/@page {[^}]*margin: 0;/);
    expect(printToFileAsync).toHaveBeenCalledWith({ html, ...paper, textZoom: 100 });
  },
);

test('says how many pages it is making, until the share sheet opens', async () => {
  await openCharts();
  let finish;
  printToFileAsync.mockImplementationOnce((options) =>
    new Promise((resolve) => (finish = resolve)).then(() => writePdf(options)),
  );
  await share();
  expect(await screen.findByText(/^Step 2 of 2: making \d+ pages…$/)).toBeTruthy();
  await act(async () => finish());
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(screen.queryByText(/^Step 2/)).toBeNull();
});

test('a report that cannot be written says why, and Share works again', async () => {
  await openCharts();
  printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await share();
  expect(await screen.findByText(/^No report was made\. The phone’s storage is full/)).toBeTruthy();
  await share();
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});

test('cancelling the print dialog is no failure, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await printer.print('file:///report.pdf');
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///report.pdf' });
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printer.print('file:///report.pdf')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
