import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, '../tours');

async function sheetsAtRest(page) {
  const title = page.getByRole('dialog').getByRole('heading').first();
  if (await title.count()) await title.hover();
  await page.locator('[data-testid=closing-sheet]').first().waitFor({ state: 'detached' });
}

/**
 * Between them, the tours pass every screen and sheet. Each is [name, tour(page, t, settings, look)], and awaits
 * `look(screen)` at each stop.
 */
export const TOURS = readdirSync(FOLDER).map((file) => [
  file.replace('.ts', ''),
  (page, t, settings, look) =>
    module.require(join(FOLDER, file)).tour(page, t, settings, async (screen) => {
      await sheetsAtRest(page);
      await look(screen);
    }),
]);
