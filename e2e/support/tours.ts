import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { button } from './app';

const FOLDER = join(__dirname, '../tours');

async function sheetsAtRest(page) {
  const title = page.getByRole('dialog').getByRole('heading').first();
  if (await title.count()) await title.hover();
  await page.locator('[data-testid=closing-sheet]').first().waitFor({ state: 'detached' });
}

/** Walks one leg, and awaits `atStop(name)` at each stop, once the element that marks it is visible. */
export function walk(leg, page, t, settings, atStop) {
  const named = (key, values) => button(page, t(key, values)).last();
  async function look(name, sign) {
    await sign?.filter({ visible: true }).first().waitFor();
    await sheetsAtRest(page);
    await atStop(name);
  }
  const press = (key, values) => named(key, values).click();
  return leg({ page, t, settings, look, named, press, dialog: page.getByRole('dialog') });
}

/** Between them, the tours pass every screen and sheet. Each is [name, legs], and each leg starts the app itself. */
export const TOURS = readdirSync(FOLDER).map((file) => [
  file.replace('.ts', ''),
  module.require(join(FOLDER, file)).legs,
]);
