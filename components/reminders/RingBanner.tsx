import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Ring } from '@/lib/domain/reminders/reminder';
import { describeRings } from '@/lib/domain/reminders/wording';
import { useMedications, useWording } from '@/lib/hooks/core/contexts';
import { useDevice } from '@/lib/hooks/core/device';
import { useToday } from '@/lib/hooks/core/now';
import { useIsEditorOpen } from '@/lib/hooks/editor/openEditor';
import { useDelivery } from '@/lib/hooks/reminders/delivery';
import { useRingActions } from '@/lib/hooks/reminders/rings';
import { announce } from '@/lib/platform/screenReader';
import { useTextScale } from '@/lib/platform/textScale';
import { Button, IconButton } from '../ui/Button';
import { useIsWide } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
import { KindBadge } from './KindBadge';

/** The banner cannot scroll, and its height is taken from the screen below. */
const MAX_SCALE = 1.4;
const COMPACT_MAX_SCALE = 1.15;
const COMPACT_LINES = 3;
/** The full banner needs a window of this height, so that it takes about a quarter of it. */
const FULL_BANNER_WINDOW = { base: 520, perRing: 70 };

interface Props {
  /** Oldest first. */
  rings: Ring[];
  onHeight(height: number): void;
}

/** One banner for all that is ringing. It shrinks to a row where the screen below needs the height. */
export function RingBanner({ rings, onHeight }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { top, left, right } = useSafeAreaInsets();
  const { logNow, snooze, close } = useRingActions();
  const textScale = useTextScale();
  const neededHeight = FULL_BANNER_WINDOW.base + FULL_BANNER_WINDOW.perRing * rings.length;
  const isShortWindow = useWindowDimensions().height < neededHeight * Math.min(textScale, MAX_SCALE);
  const isEditorOpen = useIsEditorOpen();
  // A wide window has the editor beside the Diary all the time.
  const isWide = useIsWide();
  const isCompact = isEditorOpen || isWide || isShortWindow;
  const records = {
    reminders: useDelivery(({ situation }) => situation?.reminders) ?? [],
    medications: useMedications(),
  };
  const { titles, call } = describeRings(rings, records, useDevice().timeZone, useToday(), wording);
  const spoken = `${titles.join('. ')}. ${call}`;
  useEffect(() => announce(spoken), [spoken]);

  const toAnswer = rings.filter(({ prompt }) => prompt.kind !== 'test');
  const hasActions = toAnswer.length > 0;
  const actions = {
    snooze: { label: t('reminders.snooze'), onPress: () => snooze(toAnswer) },
    log: { label: t('reminders.logNow'), onPress: () => logNow(toAnswer) },
    dismiss: { label: t('reminders.dismiss'), onPress: () => close(rings) },
  };

  return (
    <View
      role="alert"
      testID="reminder-banner"
      className={`absolute py-0.5 ${isCompact ? 'px-1' : 'px-2'}`}
      style={{ top, left, right }}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <View
        className={`border border-accent bg-card ${isCompact ? 'rounded-md pl-2' : 'gap-2 rounded-lg p-2'}`}
      >
        {isCompact ? (
          <View className="flex-row flex-wrap items-center justify-end">
            <View className="min-w-[160px] flex-1 py-0.5">
              <Text size="small" bold maxScale={COMPACT_MAX_SCALE} numberOfLines={COMPACT_LINES}>
                {titles.join(isWide || titles.length > COMPACT_LINES ? ' · ' : '\n')}
              </Text>
              {(isWide || (!isEditorOpen && rings.length === 1)) && (
                <Caption maxScale={COMPACT_MAX_SCALE}>{call}</Caption>
              )}
            </View>
            <View className="flex-row">
              {hasActions && <Button look="quiet" maxScale={COMPACT_MAX_SCALE} {...actions.log} />}
              {hasActions && <IconButton icon="alarm-outline" {...actions.snooze} />}
              <IconButton icon="close" tone="muted" {...actions.dismiss} />
            </View>
          </View>
        ) : (
          <>
            <View className="flex-row items-start gap-1">
              <KindBadge kind={rings.at(-1)!.prompt.kind} />
              <View className="flex-1">
                <Text bold maxScale={MAX_SCALE}>
                  {titles.join('\n')}
                </Text>
                <Caption maxScale={MAX_SCALE}>{call}</Caption>
              </View>
              <IconButton icon="close" tone="muted" {...actions.dismiss} />
            </View>
            {hasActions && (
              <View className="flex-row flex-wrap gap-1">
                <Button look="outline" maxScale={MAX_SCALE} className="grow" {...actions.snooze} />
                <Button maxScale={MAX_SCALE} className="grow" {...actions.log} />
              </View>
            )}
          </>
        )}
      </View>
    </View>
  );
}
