import { createFormatter } from '@/lib/domain/format';
import { createTranslator } from '@/locales';

/** The app's real texts and formatter: English, mg/dL and grams unless told otherwise. */
export function testFormat(overrides = {}) {
  const { language = 'en' } = overrides;
  const options = {
    language,
    decimalMark: language === 'ru' ? ',' : '.',
    uses24Hours: true,
    glucoseUnit: 'mgdl',
    carbUnit: 'g',
    gramsPerBU: 12,
    ...overrides,
  };
  const { t } = createTranslator(language);
  return { t, format: createFormatter(t, options, options, overrides.targets) };
}
