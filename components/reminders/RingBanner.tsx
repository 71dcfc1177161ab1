import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Ring } from '@/lib/domain/reminders/reminder';
import { useRingActions } from '@/lib/hooks/reminders/rings';
import { announce } from '@/lib/platform/screenReader';
import { Button, IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { KindBadge } from './KindBadge';

/** The banner floats over a screen and cannot scroll. */
const MAX_SCALE = 1.4;

export function RingBanner({ ring }: { ring: Ring }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { open, snooze, close } = useRingActions();
  const title = t(`reminders.kind.${ring.prompt.kind}`);
  const call = t(`reminders.call.${ring.prompt.kind}`);
  useEffect(() => announce(`${title}. ${call}`), [title, call]);

  return (
    <View
      role="alert"
      testID="reminder-banner"
      className="absolute w-[94%] max-w-[520px] gap-2 self-center rounded-lg border border-accent bg-card p-2 shadow-float"
      style={{ top: top + 6 }}
    >
      <View className="flex-row items-start gap-2">
        <KindBadge kind={ring.prompt.kind} />
        <View className="flex-1">
          <Text bold maxScale={MAX_SCALE}>
            {title}
          </Text>
          <Text size="small" tone="muted" maxScale={MAX_SCALE}>
            {call}
          </Text>
        </View>
        <IconButton icon="close" tone="muted" label={t('reminders.dismiss')} onPress={() => close(ring)} />
      </View>
      <View className="flex-row flex-wrap gap-1">
        <Button
          look="outline"
          label={t('reminders.snooze')}
          maxScale={MAX_SCALE}
          className="grow"
          onPress={() => snooze(ring)}
        />
        <Button
          label={t('reminders.logNow')}
          maxScale={MAX_SCALE}
          className="grow"
          onPress={() => open(ring)}
        />
      </View>
    </View>
  );
}
