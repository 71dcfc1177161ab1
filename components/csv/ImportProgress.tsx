import type { ReactElement } from 'react';
import { useLongJob } from '@/lib/hooks/longJobs';
import { JobProgress } from '../backup/JobOutcome';
import { Card } from '../ui/Card';

/** Tells the Diary's reader that it may be showing only part of an import. */
export function ImportProgress(): ReactElement | null {
  const isChanging = useLongJob(
    ({ job, percent }) => percent !== null && (job === 'import' || job === 'undo'),
  );
  return isChanging ? (
    <Card>
      <JobProgress />
    </Card>
  ) : null;
}
