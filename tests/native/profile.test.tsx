import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { SOURCES } from '@/lib/domain/sources';
import { renderApp } from './support/app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test('onboarding leads to the Diary', async () => {
  await renderApp({ settings: { disclaimerAccepted: false, onboarded: false } });
  await press('button', 'I understand');
  expect(await screen.findByRole('radio', { name: 'mmol/L', checked: true })).toBeTruthy();
  await press('button', 'Start diary');
  expect(await screen.findByRole('tab', { name: 'Diary', selected: true })).toBeTruthy();
});

test('each Profile page opens and leads back', async () => {
  await renderApp({ path: '/profile' });
  for (const name of ['Targets', 'Medications', 'Sources', 'About']) {
    await press('button', name);
    expect(await screen.findByRole('heading', { name })).toBeTruthy();
    await press('button', 'Back');
  }
  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeTruthy();
});

test('a source that no browser can open shows its address', async () => {
  openBrowserAsync.mockRejectedValue(new Error('No matching browser activity found'));
  await renderApp({ path: '/sources' });
  await press('link', /ADA targets/);
  expect(await screen.findByText(`No browser could open ${SOURCES[0].url}`)).toBeTruthy();
});
