export interface Source {
  /** Also the key of what the source is used for, under `profile.sourceUse` in the locales. */
  id: 'ada' | 'olderAdults' | 'ranges' | 'cgm' | 'ea1c' | 'variability' | 'russian';
  title: string;
  year: number;
  url: string;
}

/** The guidelines and studies behind the app's ranges, targets and formulas. Citations are not translated. */
export const SOURCES: Source[] = [
  {
    id: 'ada',
    title: 'ADA Standards of Care in Diabetes, section 6: glycemic goals',
    year: 2026,
    url: 'https://doi.org/10.2337/dc26-S006',
  },
  {
    id: 'olderAdults',
    title: 'ADA Standards of Care in Diabetes, section 13: older adults',
    year: 2026,
    url: 'https://doi.org/10.2337/dc26-S013',
  },
  {
    id: 'russian',
    title: 'Standards of Specialized Diabetes Care, 12th edition',
    year: 2025,
    url: 'https://www.dia-endojournals.ru/jour/article/view/13419',
  },
  {
    id: 'ranges',
    title: 'Battelino et al., international consensus on time in range',
    year: 2019,
    url: 'https://doi.org/10.2337/dci19-0028',
  },
  {
    id: 'cgm',
    title: 'Danne et al., international consensus on use of continuous glucose monitoring',
    year: 2017,
    url: 'https://doi.org/10.2337/dc17-1600',
  },
  {
    id: 'ea1c',
    title: 'Nathan et al., the A1c-Derived Average Glucose (ADAG) study',
    year: 2008,
    url: 'https://doi.org/10.2337/dc08-0545',
  },
  {
    id: 'variability',
    title: 'Monnier et al., threshold for glucose variability',
    year: 2017,
    url: 'https://doi.org/10.2337/dc16-1769',
  },
];
