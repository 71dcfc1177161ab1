import { writeSettings } from '@/lib/storage/settings';
import { BASAL, NOW, openTestDiary, RAPID } from '@/tests/support/diary';
import { replaceDiaryFile } from './diaryFile';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const tab = (scope, name) => scope.getByRole('tab', { name, exact: true });

export async function closeDialog(page, t) {
  await button(page.getByRole('dialog'), t('common.close')).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** The bytes of an onboarded diary, made by the app's own storage code. `fill` gets the open diary. */
export async function diaryBytes({ now = NOW, zone, settings, medications = [RAPID, BASAL], fill } = {}) {
  const diary = await openTestDiary({ now, zone, medications });
  await writeSettings(diary.sql, {
    disclaimerAccepted: true,
    onboarded: true,
    diabetesType: 'type1',
    ...settings,
  });
  await fill?.(diary);
  return diary.sql.bytes();
}

export const installDiary = replaceDiaryFile;

/** Opens the app at `path` on a prepared diary, with the page's clock running on from `now`. */
export async function openApp(page, { path = '/', now = NOW, ...options } = {}) {
  await installDiary(page, await diaryBytes({ now, ...options }));
  await page.clock.install({ time: new Date(now) });
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

/** Sets the browser's text size for the next page loads: 2 is 200%. */
export async function setTextScale(page, scale) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
