import { openApp, radio, tab } from '../support/app';

async function firstStart({ page, t, look, named }) {
  await page.goto('/');
  await look('disclaimer', named('profile.onboarding.accept'));
  await named('profile.onboarding.accept').click();
  await radio(page, t('profile.targets.sets.ru')).click();
  await look('set-up', named('profile.onboarding.start'));
  await radio(page, t('profile.targets.sets.ada')).click();
  await named('profile.onboarding.start').click();
  await look('empty diary', page.getByTestId('hero'));
  await tab(page, t('common.tabs.charts')).click();
  await look('empty charts', page.getByTestId('statistics'));
}

async function profile({ page, t, settings, look, named }) {
  await openApp(page, { settings: { ...settings, targetSet: 'custom' }, path: '/profile' });
  await look('profile', named('csv.import'));
  for (const name of ['sources', 'about', 'targets']) {
    await named(`profile.pages.${name}`).click();
    await look(name, page.getByRole('heading', { level: 1, name: t(`profile.pages.${name}`) }));
    if (name !== 'targets') await named('common.back').click();
  }
  await named('common.context.fasting').click();
  await look('custom target', page.getByRole('dialog'));
}

export const legs = [firstStart, profile];
