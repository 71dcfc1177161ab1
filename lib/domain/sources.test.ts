import { expect, test } from 'vitest';
import { SOURCES } from './sources';

test('each guideline and study is cited by its own year and address', () => {
  expect(Object.fromEntries(SOURCES.map(({ id, year, url }) => [id, `${year} ${url}`]))).toEqual({
    ada: '2026 https://doi.org/10.2337/dc26-S006',
    olderAdults: '2026 https://doi.org/10.2337/dc26-S013',
    ranges: '2019 https://doi.org/10.2337/dci19-0028',
    cgm: '2017 https://doi.org/10.2337/dc17-1600',
    ea1c: '2008 https://doi.org/10.2337/dc08-0545',
    variability: '2017 https://doi.org/10.2337/dc16-1769',
    russian: '2025 https://www.dia-endojournals.ru/jour/article/view/13419',
  });
});
