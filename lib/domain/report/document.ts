import { joinWords } from '../diary/words';
import { RANGE_LIMITS_MGDL } from '../glucose';
import { SOURCES } from '../sources';
import { dayOf, type Moment } from '../time';
import { dayByDay } from './dayByDay';
import { markup, type Html } from './html';
import { logbook } from './logbook';
import { overview } from './overview';
import type { Report } from './report';
import { STYLES } from './styles';

function stamp({ format }: Report, moment: Moment): string {
  return `${format.date(dayOf(moment), 'dayMonthYear')}, ${format.time(moment)}`;
}

function periodName(report: Report): string {
  const { t, format, madeAt } = report;
  const { span } = report.review;
  if ('fromMs' in span) return t('report.hoursTo', { time: stamp(report, madeAt) });
  return [...new Set([span.firstDay, span.lastDay])]
    .map((day) => format.date(day, 'dayMonthYear'))
    .join(' – ');
}

function heading(report: Report): Html {
  const { t, format, settings, madeAt } = report;
  const facts = joinWords([
    settings.diabetesType &&
      `${t('profile.diabetesType')}: ${t(`profile.diabetesTypes.${settings.diabetesType}`)}`,
    t('report.glucoseIn', { unit: format.glucoseUnitName }),
    format.carbUnit === 'bu' && t('report.breadUnit', { grams: format.number(format.gramsPerBU) }),
    t('report.made', { time: stamp(report, madeAt) }),
  ]);
  return markup`<header>
    <p class="name">${t('report.name')}</p>
    <h1>${t('report.title')}</h1>
    <p><b>${periodName(report)}</b></p>
    <p>${facts}</p>
    <p class="aside">${t('report.disclaimer')}</p>
  </header>`;
}

/** Addresses are printed in full, since a link in a PDF may not be clickable. */
function sources({ t, format }: Report): Html {
  const items = SOURCES.map(
    ({ id, title, year, url }) =>
      markup`<li><b>${t(`profile.sourceUse.${id}`)}</b><br />${title}, ${year}<br /><a href="${url}">${url}</a></li>`,
  );
  return markup`<h2>${t('common.sources')}</h2>
    <ol>${items}</ol>
    <h2>${t('report.methodTitle')}</h2>
    <p>${t('report.method', { low: format.glucoseWithUnit(RANGE_LIMITS_MGDL.low) })}</p>`;
}

/** The whole report as one static page, with nothing to fetch. */
export function reportHtml(report: Report): string {
  return markup`<!doctype html>
    <html lang="${report.format.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=740" />
        <title>${report.t('report.title')}, ${periodName(report)}</title>
        ${STYLES}
      </head>
      <body>
        <section>${heading(report)}${overview(report)}</section>
        <section class="page">${dayByDay(report)}${logbook(report)}</section>
        <section class="page">${sources(report)}</section>
      </body>
    </html>`.source;
}
