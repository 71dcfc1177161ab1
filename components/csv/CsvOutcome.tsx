import type { ReactElement } from 'react';
import { JobOutcome } from '../backup/JobOutcome';

export const CsvOutcome = (): ReactElement => <JobOutcome job="export" />;
