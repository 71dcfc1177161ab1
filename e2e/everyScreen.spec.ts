import { AxeBuilder } from '@axe-core/playwright';
import { createTranslator } from '@/locales';
import { setTextScale } from './support/app';
import { expect, test } from './support/test';
import { TOURS, walk } from './support/tours';

test.describe.configure({ timeout: 600_000 });

const SMALL = { viewport: { width: 320, height: 568 }, textScale: 2 };
const USUAL = { viewport: { width: 390, height: 844 }, textScale: 1 };
// Between them, the first two have each language, unit and palette at the size where text is cut off first.
const PHONES = [
  { ...SMALL, locale: 'en-US', glucoseUnit: 'mgdl', colorScheme: 'light' },
  { ...SMALL, locale: 'ru-RU', glucoseUnit: 'mmol', colorScheme: 'dark' },
  { ...USUAL, locale: 'en-GB', glucoseUnit: 'mgdl', colorScheme: 'light' },
  { ...USUAL, locale: 'en-GB', glucoseUnit: 'mgdl', colorScheme: 'dark' },
].slice(0, process.env.EXHAUSTIVE ? 4 : 2);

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

async function accessFaults(page, colorScheme, textScale) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // Only the colours differ from the light run.
  if (colorScheme === 'dark') axe.withRules('color-contrast');
  // Large text makes pages of plain text scroll. This rule is for Safari's keyboard, which the app never meets.
  else if (textScale > 1) axe.disableRules('scrollable-region-focusable');
  // What lies behind a sheet is dimmed on purpose.
  if (await page.getByRole('dialog').count()) axe.include('[role=dialog]');
  const { violations } = await axe.analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

for (const { viewport, textScale, locale, glucoseUnit, colorScheme } of PHONES) {
  test.describe(`${locale}, ${colorScheme}, ${viewport.width} pt at ${textScale * 100}%`, () => {
    test.use({ locale, viewport, colorScheme });

    for (const [name, legs] of TOURS)
      test(`${name}: nothing is clipped, faulted by axe, logged or sent out`, async ({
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
        await setTextScale(page, textScale);

        async function check(screen) {
          expect.soft(await page.evaluate(clippedTexts), screen).toEqual([]);
          expect.soft(await accessFaults(page, colorScheme, textScale), screen).toEqual([]);
        }
        const { t } = createTranslator(locale.slice(0, 2));
        for (const leg of legs) await walk(leg, page, t, { glucoseUnit }, check);
        expect({ outside, logged }).toEqual({ outside: [], logged: [] });
      });
  });
}
