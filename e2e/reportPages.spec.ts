import { AxeBuilder } from '@axe-core/playwright';
import { sendReport } from '@/lib/actions/sendReport';
import { CONTEXTS } from '@/lib/domain/entry';
import { MARGINS, sheetSize } from '@/lib/domain/report/report';
import { targetsFor } from '@/lib/domain/targets';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { writeReportOptions } from '@/lib/storage/report';
import { hoursAgo } from '@/tests/support/charts';
import { addEntries, BASAL, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { fillDiary } from '@/tests/support/generatedDiary';
import { expect, test } from './support/test';

const SAMPLES = [
  'Pasta with pesto, then a long walk. ',
  'ЩУКА, ЖЮЛЬЕН И ШАШЛЫК ',
  'W',
  'https://example.org/some-long-path/that-breaks-at-hyphens-',
  `${'w'.repeat(45)}-`,
  'line\n',
  'وجبة الغداء مع الأرز والسلطة ',
  '昼ご飯はラーメンと餃子、',
  'दोपहर का खाना दाल चावल ',
  'ข้าวผัดกุ้งกับต้มยำ',
  'சாதம் சாம்பார் ஔ ',
  '🍕👨‍👩‍👧',
  '\ufdfd',
];
const repeated = (sample, length) => [...sample.repeat(length)].slice(0, length).join('');

/** As full as a summary gets: two sources, every context, many insulins, long notes, a name and questions. */
async function crowdedDiary() {
  const others = SAMPLES.map((sample, index) => ({
    ...RAPID,
    id: `other ${index}`,
    name: repeated(sample.replace('\n', ' '), 40).trim(),
  }));
  const diary = await openTestDiary({ medications: [RAPID, BASAL, ...others] });
  await fillDiary(diary, { count: 4400, sensor: true });
  await fillDiary(diary, { count: 720, seed: 2 });
  const entries = Array.from({ length: 4 * SAMPLES.length }, (_, index) =>
    valuesAt(hoursAgo(index * 7), {
      glucoseMgdl: index % 2 ? 40 : 600,
      context: CONTEXTS[index % CONTEXTS.length],
      carbsGrams: 499.5,
      insulinUnits: 99.5,
      medicationId: others[index % others.length].id,
      note: repeated(SAMPLES[index % SAMPLES.length], [500, 333, 60, 25][index % 4]),
      offsetMin: index % 5 ? 60 : -570,
    }),
  );
  await addEntries(diary, entries);
  for (const entry of entries) await putDiaryNote(diary.sql, diary.newId(), entry, 1);
  await putDiaryNote(
    diary.sql,
    'lab',
    valuesAt(hoursAgo(2), { note: `#a1c ${repeated(SAMPLES[1], 490)}` }),
    1,
  );
  const questions = repeated(`${SAMPLES[1].repeat(3)}?\n`, 500);
  await writeReportOptions(diary.sql, { name: repeated(SAMPLES[1], 80), questions, isSummaryOnly: false });
  return diary;
}

async function showReport(page, diary, paper, conventions) {
  const printer = { render: async (html) => html, share: (html) => page.setContent(html) };
  await sendReport(diary, printer, {
    ...testFormat({ targets: targetsFor({ targetSet: 'ada' }, {}), ...conventions }),
    paper,
    period: { length: 90, lastDay: null },
    delivery: 'share',
    chooseLength: async () => 'full',
    onProgress() {},
  });
  await page.emulateMedia({ media: 'print' });
}

/** Texts that run out of their cell, or into the page's side margins. */
function strayTexts(margin) {
  const stray = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (!text.data.trim()) continue;
    const range = document.createRange();
    range.selectNode(text);
    const { left, right } = range.getBoundingClientRect();
    const cell = text.parentElement.closest('td, th')?.getBoundingClientRect();
    const edges = cell ?? { left: margin, right: document.body.offsetWidth - margin };
    if (left < edges.left - 4 || right > edges.right + 4) stray.push(text.data);
  }
  return stray;
}

for (const [paper, conventions] of [
  ['letter', { language: 'en', uses24Hours: false }],
  ['A4', { language: 'ru', glucoseUnit: 'mmol', carbUnit: 'bu' }],
  ['A4', { language: 'en', uses24Hours: false }],
  ['letter', { language: 'ru', glucoseUnit: 'mmol', carbUnit: 'bu' }],
].slice(0, process.env.EXHAUSTIVE ? 4 : 2)) {
  test(`${paper}, ${conventions.language}: text in any script stays on its numbered page`, async ({
    page,
  }) => {
    await showReport(page, await crowdedDiary(), paper, conventions);
    const sheets = page.locator('section');
    const heights = await sheets.evaluateAll((all) => all.map(({ offsetHeight }) => offsetHeight));
    expect(Math.max(...heights)).toBeLessThanOrEqual(sheetSize(paper).height - MARGINS.bottom);
    expect(await page.evaluate(strayTexts, MARGINS.side)).toEqual([]);

    const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(heights.length);
    const { t } = testFormat(conventions);
    for (const key of ['charts.targets.title', 'review.lows.title', 'report.notes', 'report.dailyTotals'])
      await expect(page.getByRole('heading', { name: t(key) }).first()).toBeVisible();
  });
}

test('the longest note of the widest sign is printed whole', async ({ page }) => {
  const diary = await openTestDiary();
  await addEntries(diary, [valuesAt(hoursAgo(1), { glucoseMgdl: 100, note: '\ufdfd'.repeat(500) })]);
  await showReport(page, diary, 'letter');
  expect((await page.locator('body').innerText()).match(/\ufdfd/g)).toHaveLength(500);
});

test('its text has enough contrast, and its pictures have words', async ({ page }) => {
  await showReport(page, await crowdedDiary(), 'A4');
  await page
    .locator('section:nth-child(n + 8)')
    .evaluateAll((rest) => rest.forEach((sheet) => sheet.remove()));
  const axe = new AxeBuilder({ page }).setLegacyMode().withTags(['wcag2a', 'wcag2aa']);
  expect((await axe.analyze()).violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
});
