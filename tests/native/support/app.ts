import { renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { startOpening } from '@/lib/hooks/core/startup';
import { openSqlite } from '@/lib/platform/sqlite';
import { writeSettings } from '@/lib/storage/settings';
import { BASAL, NOW, openTestDiary, RAPID } from '@/tests/support/diary';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Renders the whole app on real SQLite, under jest's fake timers from `now`. Resolves to the diary. */
export async function renderApp({
  path = '/',
  now = NOW,
  settings,
  medications = [RAPID, BASAL],
  fill,
} = {}) {
  jest.useRealTimers();
  const diary = await openTestDiary({ now, medications });
  await writeSettings(diary.sql, { disclaimerAccepted: true, onboarded: true, ...settings });
  await fill?.(diary);
  jest.mocked(openSqlite).mockResolvedValue(diary.sql);
  Dimensions.set({ window: PHONE, screen: PHONE });
  startOpening();
  renderRouter('./app', { initialUrl: path });
  jest.setSystemTime(Date.parse(now));
  await screen.findAllByRole('heading', {}, { timeout: 5000 });
  return diary;
}
