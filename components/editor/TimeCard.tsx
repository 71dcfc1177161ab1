import type { ReactElement } from 'react';
import { View } from 'react-native';
import { withWallTime } from '@/lib/domain/editor/draft';
import type { Wording } from '@/lib/domain/format';
import { MINUTE_MS, wallMsOf } from '@/lib/domain/time';
import { momentIn } from '@/lib/domain/zone';
import { deviceClock } from '@/lib/hooks/core/device';
import { useDraftMoment } from '@/lib/hooks/editor/hints';
import { dispatch, editDraft, useDraft } from '@/lib/hooks/editor/store';
import { useNow } from '@/lib/hooks/core/now';
import { Segments } from '../ui/Segments';
import { WallTimePicker } from '../ui/WallTimePicker';
import { FieldCard, FieldProblem } from './FieldCard';

const MINUTES_AGO = [0, 15, 30, 60];

export function TimeCard({ t }: Wording): ReactElement {
  const now = useNow();
  const isNow = useDraft((draft) => draft.moment === null);
  const wallMs = wallMsOf(useDraftMoment());

  function goBackBy(minutes: number): void {
    const moment =
      minutes === 0 ? null : momentIn(deviceClock.timeZone(), deviceClock.nowMs() - minutes * MINUTE_MS);
    editDraft('time', () => ({ moment }));
    dispatch({ type: 'toggleTime' });
  }

  return (
    <FieldCard field="time">
      <FieldProblem place="time" />
      <View className="py-1">
        <Segments
          label={t('editor.time.shortcuts')}
          size="small"
          options={MINUTES_AGO.map((minutes) => ({
            value: minutes,
            label:
              minutes === 0
                ? t('editor.time.now')
                : t('common.age.ago', { duration: t('common.duration.minutes', { minutes }) }),
          }))}
          value={isNow ? 0 : null}
          onChange={goBackBy}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-1 pb-1">
        {(['date', 'time'] as const).map((part) => (
          <WallTimePicker
            key={part}
            part={part}
            label={t(`editor.time.${part}`)}
            wallMs={wallMs}
            latestWallMs={Math.max(wallMsOf(now), wallMs)}
            onChange={(picked) => editDraft('time', (draft) => withWallTime(draft, picked, deviceClock))}
          />
        ))}
      </View>
    </FieldCard>
  );
}
