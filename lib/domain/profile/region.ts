import type { Settings } from '../settings';
import type { TargetSet } from '../targets';

// Where meters read in mmol/L. Everywhere else they read in mg/dL.
const MMOL_REGIONS =
  'AM AU BA BG BN BY CA CH CN CZ DK EE FI GB HK HR HU IE IS KG KZ LI LT LV MD ME MK MO MT MY NL NO NZ RS RU SE SG SI SK TJ TM UA UZ VN ZA';
const BREAD_UNIT_REGIONS = 'BY KZ RU';

const isAmong = (regions: string, region: string | null): boolean =>
  regions.split(' ').includes(region ?? '');

export function usualUnitsIn(region: string | null): Pick<Settings, 'glucoseUnit' | 'carbUnit'> {
  return {
    glucoseUnit: isAmong(MMOL_REGIONS, region) ? 'mmol' : 'mgdl',
    carbUnit: isAmong(BREAD_UNIT_REGIONS, region) ? 'bu' : 'g',
  };
}

export function usualTargetSetIn(region: string | null): TargetSet {
  return region === 'RU' ? 'ru' : 'ada';
}
