import { button, openApp, radio, tab } from '../support/app';

/** The first start, and the pages of Profile that no other tour passes. */
export async function tour(page, t, settings, look) {
  const named = (key) => button(page, t(key)).first();
  async function at(name, sign) {
    await sign.first().waitFor();
    await look(name);
  }

  await page.goto('/');
  await at('disclaimer', named('profile.onboarding.accept'));
  await named('profile.onboarding.accept').click();
  await radio(page, t('profile.targets.sets.ru')).click();
  await at('set-up', named('profile.onboarding.start'));
  await radio(page, t('profile.targets.sets.ada')).click();
  await named('profile.onboarding.start').click();
  await at('empty diary', page.getByTestId('hero'));
  await tab(page, t('common.tabs.charts')).click();
  await at('empty charts', page.getByTestId('statistics'));

  await openApp(page, { settings: { ...settings, targetSet: 'custom' }, path: '/profile' });
  await at('profile', named('csv.import'));
  for (const name of ['sources', 'about', 'targets']) {
    await named(`profile.pages.${name}`).click();
    await at(name, page.getByRole('heading', { level: 1, name: t(`profile.pages.${name}`) }));
    if (name !== 'targets') await named('common.back').click();
  }
  await named('common.context.fasting').click();
  await at('custom target', page.getByRole('dialog'));
}
