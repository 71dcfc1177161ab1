import { fillDiary } from '@/tests/support/generatedDiary';
import { writeReportOptions } from '@/lib/storage/report';
import { button, field, openApp } from '../support/app';
import { expect } from '../support/test';

/** Long notes, so that 90 days make a report long enough to be asked about. */
async function fill(diary) {
  await fillDiary(diary, { count: 400 });
  await diary.sql.run('UPDATE entries SET note = ?', ['A long note. '.repeat(38)]);
  await writeReportOptions(diary.sql, { name: 'Name Surname', questions: 'Why?', isSummaryOnly: false });
}

async function report({ page, t, settings, look, dialog }) {
  await openApp(page, { path: '/charts', fill, settings: { ...settings, chartPeriod: 90 } });

  await button(page, t('report.options.title')).click();
  await dialog.waitFor();
  await look('report options');
  await field(dialog, t('report.options.name')).fill('n'.repeat(81));
  await dialog.getByRole('alert').waitFor();
  await look('report options with a problem');
  await field(dialog, t('report.options.name')).fill('Name Surname');
  await button(dialog, t('common.close')).click();
  await expect(dialog).toHaveCount(0);

  await button(page, t('report.share')).click();
  await dialog.waitFor();
  await look('a long report');
}

export const legs = [report];
