import type { ReactElement } from 'react';
import { View } from 'react-native';
import { withWallTime } from '@/lib/domain/editor/time';
import type { Wording } from '@/lib/domain/format';
import { type Day, dayOf, MINUTE_MS, minuteOfDay, wallMsOf } from '@/lib/domain/time';
import { momentIn } from '@/lib/domain/zone';
import { deviceClock } from '@/lib/hooks/core/device';
import { useNow } from '@/lib/hooks/core/now';
import { useDraftMoment } from '@/lib/hooks/editor/hints';
import { dispatch, editDraft, useDraft } from '@/lib/hooks/editor/store';
import { IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { WallTimePicker } from '../ui/WallTimePicker';
import { AmountRow, NO_TIME } from './AmountRow';
import { FieldCard } from './FieldCard';

const MINUTES_AGO = [0, 15, 30, 60];
const HALVES = (['AM', 'PM'] as const).map((value) => ({ value, label: value }));

function goToDay(day: Day): void {
  dispatch({ type: 'day', day });
}

function goBackBy(minutes: number): void {
  const moment =
    minutes === 0 ? null : momentIn(deviceClock.timeZone(), deviceClock.nowMs() - minutes * MINUTE_MS);
  editDraft('time', () => ({ moment, typedTime: null }));
  dispatch({ type: 'toggleTime' });
}

function pick(part: 'date' | 'time', wallMs: number): void {
  if (part === 'date') return goToDay(dayOf({ atMs: wallMs, offsetMin: 0 }));
  editDraft('time', (draft) => withWallTime({ ...draft, typedTime: null }, wallMs, deviceClock));
  dispatch({ type: 'next' });
}

export function TimeCard({ t, format }: Wording): ReactElement {
  const now = useNow();
  const moment = useDraftMoment();
  const isNow = useDraft((draft) => draft.moment === null);
  const typed = useDraft((draft) => draft.typedTime);
  const [day, today] = [dayOf(moment), dayOf(now)];
  const half = minuteOfDay(moment) < 12 * 60 ? 'AM' : 'PM';

  return (
    <FieldCard field="time">
      <AmountRow
        field="time"
        label={t('editor.time.time')}
        name={t('editor.time.typed')}
        placeholder={typed ? NO_TIME : format.time(moment).replace(/\s.*/, '')}
        unit=""
      >
        {!format.uses24Hours && (
          <Segments
            label={t('editor.time.half')}
            size="small"
            snug
            options={HALVES}
            value={typed ? typed.half : half}
            onChange={(chosen) => dispatch({ type: 'half', half: chosen })}
          />
        )}
      </AmountRow>
      <View className="flex-row flex-wrap items-center gap-x-1">
        <View className="max-w-full grow flex-row items-center">
          <IconButton icon="chevron-back" label={t('editor.time.dayBack')} onPress={() => goToDay(day - 1)} />
          <Text bold maxScale={1.5} className="min-w-[110px] flex-1 text-center" aria-live="polite">
            {format.date(day, 'weekdayDayMonth')}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('editor.time.dayOn')}
            disabled={day >= today}
            onPress={() => goToDay(day + 1)}
          />
        </View>
        <Chip label={t('common.yesterday')} onPress={() => goToDay(today - 1)} />
      </View>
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
      <View className="flex-row flex-wrap items-center gap-1 py-0.5">
        {(['date', 'time'] as const).map((part) => (
          <WallTimePicker
            key={part}
            part={part}
            label={t(`editor.time.${part}`)}
            wallMs={wallMsOf(moment)}
            latestWallMs={Math.max(wallMsOf(now), wallMsOf(moment))}
            onChange={(wallMs) => pick(part, wallMs)}
          />
        ))}
      </View>
    </FieldCard>
  );
}
