import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { purgeEntries } from '../../actions/deleteEntry';
import { createFormatter } from '../../domain/format';
import { targetsFor } from '../../domain/targets';
import { clearSharedFiles } from '../../platform/files/sharing';
import { allMedications } from '../../storage/medications';
import { readSettings } from '../../storage/settings';
import { DiaryContext, FormatContext, MedicationsContext, SettingsContext } from './contexts';
import { useDevice } from './device';
import { createLiveQueries, refreshOnWrites, useLiveQuery } from './live';
import { keepNowMoving, refreshNow } from './now';
import type { OpenedDiary } from './startup';

interface Props {
  opened: OpenedDiary;
  children: ReactNode;
}

export function DiaryProvider({ opened, children }: Props): ReactElement {
  const { diary } = opened;
  const [queries] = useState(createLiveQueries);
  useEffect(() => keepNowMoving(), []);
  useEffect(() => diary.db.onChange(refreshNow), [diary]);
  useEffect(() => refreshOnWrites(queries, diary.db), [queries, diary]);
  useEffect(() => {
    // Nothing on screen depends on these, and the next start tries again.
    purgeEntries(diary).catch(() => {});
    clearSharedFiles().catch(() => {});
  }, [diary]);

  return (
    <DiaryContext value={diary}>
      <QueryClientProvider client={queries}>
        <ProfileProvider opened={opened}>{children}</ProfileProvider>
      </QueryClientProvider>
    </DiaryContext>
  );
}

/** Nearly every row needs these, so they share one live query each. */
function ProfileProvider({ opened, children }: Props): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { data: settings = opened.settings } = useLiveQuery({
    key: ['settings'],
    topics: ['settings'],
    read: readSettings,
    initialData: opened.settings,
  });
  const { data: medications = opened.medications } = useLiveQuery({
    key: ['medications'],
    topics: ['medications'],
    read: allMedications,
    initialData: opened.medications,
  });
  const { glucoseUnit, carbUnit, gramsPerBU, targetSet, individualA1c, customTargets } = settings;
  const format = useMemo(
    () =>
      createFormatter(
        t,
        device,
        { glucoseUnit, carbUnit, gramsPerBU },
        targetsFor({ targetSet, individualA1c }, customTargets),
      ),
    [t, device, glucoseUnit, carbUnit, gramsPerBU, targetSet, individualA1c, customTargets],
  );

  return (
    <SettingsContext value={settings}>
      <MedicationsContext value={medications}>
        <FormatContext value={format}>{children}</FormatContext>
      </MedicationsContext>
    </SettingsContext>
  );
}
