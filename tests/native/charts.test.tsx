import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fillDiary } from '@/tests/support/generatedDiary';
import { renderApp } from './support/app';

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
  for (const pane of await screen.findAllByTestId('pane'))
    fireEvent(pane, 'layout', { nativeEvent: { layout: { width: 366 } } });
}

test('the charts draw, and a table’s row opens its day', async () => {
  await openCharts();
  for (const name of [/^Typical day, from/, /^Trend\./, /^Daily insulin/]) {
    expect(await screen.findByRole('img', { name })).toBeTruthy();
  }
  await press('button', 'Trend: show as a table');
  await press('button', /^Tue 5 Jan/);
  expect(screen).toHavePathname('/day');
});

test('the picker shows the weekends since a date', async () => {
  await openCharts();
  await press('button', /Choose dates$/);
  await press('button', /^Fri 1 Jan 2027/);
  await press('radio', 'Weekends');
  await press('button', 'Show');
  expect(await screen.findByRole('button', { name: /^Readings, 8, on 2 of 2\sdays/ })).toBeTruthy();
});

test('a row of Your targets opens its readings, and Trend shows one context', async () => {
  await openCharts();
  await press('radio', 'Fasting');
  expect(
    await screen.findByRole('img', { name: /^Trend\..* Fasting\. Your target, 80–130\.$/ }),
  ).toBeTruthy();
  await press('button', /^Lunch, Before meal, .* of \d+ over/);
  expect(screen).toHavePathnameWithParams('/readings?context=beforeMeal&meal=lunch');
});
