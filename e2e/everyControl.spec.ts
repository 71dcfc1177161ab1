import { isDeepStrictEqual } from 'node:util';
import { createTranslator } from '@/locales';
import { expect, test } from './support/test';
import { TOURS, walk } from './support/tours';

const CONTROLS = ['button', 'radio', 'checkbox', 'switch', 'tab'].map((role) => `[role=${role}]`).join();

/** Runs in the page. Rows that differ only in their figures and dates are one kind of control. */
function installProbe(selector) {
  const nameOf = (control) => control.ariaLabel ?? control.textContent;
  const kindOf = (control) =>
    `${control.role} ${control.dataset.testid ?? nameOf(control).replace(/\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun)\b.*|\d.*/s, '#')}`;
  const inFront = (query) =>
    [...(document.querySelector('[role=dialog]') ?? document).querySelectorAll(query)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-disabled=true]'),
    );
  let aimed;
  window.probe = {
    kinds: () => inFront(selector).map(kindOf),
    aim(kind) {
      const control = inFront(selector).find((candidate) => kindOf(candidate) === kind);
      control?.scrollIntoView({ block: 'center', inline: 'nearest' });
      const { x, y, width, height } = control?.getBoundingClientRect() ?? {};
      aimed = control && { control, name: nameOf(control), x: x + width / 2, y: y + height / 2 };
      return aimed && probe.isStillThere() ? { x: aimed.x, y: aimed.y } : null;
    },
    // After a reload there is no second control to land on.
    isStillThere: () =>
      !aimed ||
      (aimed.control.contains(document.elementFromPoint(aimed.x, aimed.y)) &&
        nameOf(aimed.control) === aimed.name),
    state: () => ({
      address: location.href,
      typed: inFront('input, textarea').map((input) => input.value),
      focused: inFront('input, textarea').indexOf(document.activeElement),
      shown: inFront(`${selector}, [role=alert], [role=heading]`).map((element) =>
        [nameOf(element), element.ariaChecked, element.ariaExpanded].join(),
      ),
    }),
  };
}

/** Runs in the page. A restore shows no change for a while, but goes on calling SQLite and the files. */
function countStorageCalls() {
  const calls = (window.storageCalls = { made: 0, answered: 0 });
  const onAnswer = () => calls.answered++;
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (...message) {
    calls.made++;
    this.addEventListener('message', onAnswer);
    postMessage.apply(this, message);
  };
  const types = /^(?:FileSystem\w+|WritableStream|Blob|SubtleCrypto|StorageManager)$/;
  for (const type of Object.getOwnPropertyNames(window).filter((name) => types.test(name))) {
    const { prototype } = window[type];
    for (const [name, { value: method }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
      if (typeof method !== 'function' || name === 'constructor') continue;
      prototype[name] = function (...args) {
        const result = method.apply(this, args);
        if (result instanceof Promise) {
          calls.made++;
          result.then(onAnswer, onAnswer);
        }
        return result;
      };
    }
  }
}

/** Moves the paused clock on by `ms`, and waits until the screen and the storage are both still. */
async function settle(page, ms) {
  for (let step = 0; step < 5; step++) {
    await page.waitForTimeout(30);
    await page.clock.runFor(ms / 5);
  }
  for (let last; ; await page.waitForTimeout(120)) {
    const state = await page.evaluate('probe.state()');
    const { made, answered } = await page.evaluate('storageCalls');
    if (isDeepStrictEqual(state, last?.state) && made === last.answered) return state;
    last = { state, answered };
  }
}

/** Digits, Backspace and steppers are meant to take both taps. */
const REPEATS = /^button (#|Backspace|(Earlier|Later|Previous|Next|Day) .+)$/;

/** The clock stands still between the taps, so that they are a double tap however slow the machine is. */
async function checkDoubleTap(page, { x, y }, kind, stop) {
  await page.clock.pauseAt((await page.evaluate('Date.now()')) + 1000);
  await page.touchscreen.tap(x, y);
  const afterOne = await settle(page, 250);
  if (!(REPEATS.test(kind) && (await page.evaluate('probe.isStillThere()')))) {
    await page.touchscreen.tap(x, y);
    const afterTwo = await settle(page, 0);
    // A browser takes the caret out of a field at any tap on a button, even an ignored one.
    const focused = afterTwo.focused < 0 ? afterOne.focused : afterTwo.focused;
    expect.soft({ ...afterTwo, focused }, `${stop}: ${kind}`).toEqual(afterOne);
  }
  await page.clock.runFor(500);
  await page.clock.resume();
}

/** A tap often leads away, and its leg is then walked again for the next control, so the usual run takes a sample. */
const TAPPED_ONE_IN = process.env.EXHAUSTIVE ? 1 : 8;
const ARRIVED = new Error('The tour has reached its stop');

for (const [name, legs] of TOURS) {
  test(`${name}: the second tap of a double tap does nothing`, async ({ browser, baseURL }) => {
    test.setTimeout(1_200_000);
    const { t } = createTranslator('en');
    let page;

    async function openPage() {
      await page?.context().close();
      const context = await browser.newContext();
      await context.route(
        (url) => !url.href.startsWith(baseURL),
        (route) => route.abort(),
      );
      await context.addInitScript(installProbe, CONTROLS);
      await context.addInitScript(countStorageCalls);
      page = await context.newPage();
      page.on('filechooser', () => {});
    }

    async function goTo({ leg, stop }) {
      await openPage();
      const arrive = (here) => (here === stop ? Promise.reject(ARRIVED) : null);
      await walk(leg, page, t, {}, arrive).catch((error) =>
        error === ARRIVED ? null : Promise.reject(error),
      );
    }

    const places = new Map();
    await openPage();
    for (const leg of legs) {
      await walk(leg, page, t, {}, async (stop) => {
        for (const kind of await page.evaluate('probe.kinds()'))
          if (!places.has(kind)) places.set(kind, { leg, stop });
      });
    }

    const chosen = [...places].filter((_, index) => (places.size - 1 - index) % TAPPED_ONE_IN === 0);
    let tapped = 0;
    for (const [kind, place] of chosen) {
      const aim = () => page.evaluate((wanted) => probe.aim(wanted), kind);
      if (!(await aim()) && (await page.getByRole('dialog').count())) await page.keyboard.press('Escape');
      if (!(await aim())) await goTo(place);
      await page.waitForTimeout(100);
      const point = await aim();
      if (!point) continue;
      await checkDoubleTap(page, point, kind, place.stop);
      tapped++;
    }
    // The rest lie under a snackbar or a floating button.
    expect(tapped).toBeGreaterThanOrEqual(Math.max(1, Math.floor(0.8 * chosen.length)));
  });
}
