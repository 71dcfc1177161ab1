import { AxeBuilder } from '@axe-core/playwright';
import { createTranslator } from '@/locales';
import { setTextScale } from './support/app';
import { expect, test } from './support/test';
import { TOURS } from './support/tours';

test.describe.configure({ timeout: 600_000 });

for (const [name, tour] of TOURS)
  for (const colorScheme of ['light', 'dark']) {
    test(`${name}, ${colorScheme}: axe finds nothing, nothing is logged and no request leaves the app`, async ({
      page,
      context,
      baseURL,
    }) => {
      const [outside, logged] = [[], []];
      context.on('request', (request) => request.url().startsWith(baseURL) || outside.push(request.url()));
      context.on('weberror', (error) => logged.push(String(error.error())));
      // Two notes that are not the app's: the navigator's on animation, and Chromium's on axe's measuring.
      context.on(
        'console',
        (line) => /useNativeDriver|content-visibility/.test(line.text()) || logged.push(line.text()),
      );
      await page.emulateMedia({ colorScheme });

      await tour(page, createTranslator('en').t, {}, async (screen) => {
        const axe = new AxeBuilder({ page }).setLegacyMode();
        // What lies behind a sheet is dimmed on purpose.
        if (await page.getByRole('dialog').count()) axe.include('[role=dialog]');
        const { violations } = await axe.analyze();
        const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
        expect.soft(found, screen).toEqual([]);
      });
      expect({ outside, logged }).toEqual({ outside: [], logged: [] });
    });
  }

/** Texts that a box or the screen's side cuts off. Sideways scrollers and the ruler run past it on purpose. */
function clippedTexts() {
  const clipped = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const holder = text.parentElement;
    if (
      !text.data.trim() ||
      holder.closest('[role=slider], textarea') ||
      !holder.checkVisibility({ opacityProperty: true })
    )
      continue;
    const range = document.createRange();
    range.selectNode(text);
    const { left, right } = range.getBoundingClientRect();
    for (let box = holder; box; box = box.parentElement) {
      const { overflowX } = getComputedStyle(box);
      if (overflowX === 'auto') break;
      const edges = box.getBoundingClientRect();
      if (overflowX !== 'visible' && (left < edges.left - 1 || right > edges.right + 1)) {
        clipped.push(text.data);
        break;
      }
    }
  }
  return clipped;
}

for (const [locale, glucoseUnit] of [
  ['en-US', 'mgdl'],
  ['ru-RU', 'mmol'],
]) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    for (const [name, tour] of TOURS)
      test(`${name}: nothing is clipped at 320 pt and 200% text`, async ({ page }) => {
        await setTextScale(page, 2);
        await tour(page, createTranslator(locale.slice(0, 2)).t, { glucoseUnit }, async (screen) => {
          expect.soft(await page.evaluate(clippedTexts), screen).toEqual([]);
        });
      });
  });
}
