import { expect, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from './support/app';

test('the tabs open', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Charts' }));
  expect(await screen.findByRole('heading', { name: 'Charts' })).toBeTruthy();
});
