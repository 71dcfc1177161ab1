import { afterEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { addAll, at } from '@/tests/support/periodRecords';
import { reading } from '@/tests/support/charts';
import { renderApp } from './support/app';

const find = (role, name) => screen.findByRole(role, { name }, { timeout: 5000 });

async function press(role, name) {
  const control = await find(role, name);
  await act(async () => fireEvent.press(control));
}

const fill = (diary) =>
  addAll(diary, {
    entries: [
      reading(at(4, '03:10'), 50),
      reading(at(5, '08:00'), 110, { context: 'beforeMeal', carbsGrams: 45, note: 'Porridge' }),
      reading(at(5, '10:00'), 190, { context: 'afterMeal' }),
      reading(at(5, '17:45'), 65),
    ],
    notes: [[at(5, '20:00'), 'Long run']],
  });

afterEach(() => jest.mocked(BackHandler.addEventListener).mockRestore?.());

test.each([
  ['/lows', /^Yesterday, 17:45, lowest 65\smg\/dL, Low\./],
  [
    '/meals',
    /^Porridge · 45\sg\. Yesterday, 08:00\. before 110\smg\/dL, In range\. after 2\sh 190\smg\/dL, High$/,
  ],
  [
    '/logbook',
    /^Yesterday, Morning\. Before meal 110\smg\/dL, In range\. After meal 190\smg\/dL, High\. 45\sg$/,
  ],
  ['/days?hour=17', /^Yesterday\. 65\smg\/dL, Low\. 17:45\. 1\slow$/],
  ['/readings?context=afterMeal', /^Yesterday, 10:00\. 190\smg\/dL, High$/],
  ['/day?day=20823', /^20:00, Diary note · Long run$/],
])('%s speaks its rows', async (path, name) => {
  await renderApp({ path, fill, settings: { chartPeriod: 7 } });
  expect(await find('button', name)).toBeTruthy();
});

(Platform.OS === 'android' ? test : test.skip)(
  'the system’s Back returns to Lows with its filter',
  async () => {
    const listeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    await renderApp({ path: '/lows', fill, settings: { chartPeriod: 7 } });
    await press('radio', 'Night');
    await press('button', /^Mon 4 Jan, 03:10/);
    await find('img', /^Timeline\. 1\sreading/);

    await act(async () => void [...listeners].findLast((listener) => listener()));
    expect(screen).toHavePathname('/lows');
    expect(await find('radio', 'Night')).toBeChecked();
    expect(screen.queryByRole('button', { name: /^Yesterday, 17:45/ })).toBeNull();
  },
);
