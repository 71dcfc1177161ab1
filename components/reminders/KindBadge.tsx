import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Prompt } from '@/lib/domain/reminders/reminder';
import { useTextScale } from '@/lib/platform/textScale';
import { Icon, type IconName } from '../ui/Icon';
import type { Tone } from '../ui/tones';

const LOOKS: Record<Prompt['kind'], { name: IconName; tone: Tone }> = {
  scheduled: { name: 'water', tone: 'accent' },
  postMeal: { name: 'restaurant', tone: 'carbs' },
  basal: { name: 'medkit', tone: 'basal' },
  note: { name: 'document-text', tone: 'muted' },
  test: { name: 'notifications', tone: 'accent' },
  recheck: { name: 'timer', tone: 'low' },
};

/** Only decoration, so it is left out when large text needs the width. */
export function KindBadge({ kind }: { kind: Prompt['kind'] }): ReactElement | null {
  if (useTextScale() > 1.3) return null;
  return (
    <View className="h-tap w-tap items-center justify-center rounded-full bg-well">
      <Icon {...LOOKS[kind]} size={22} />
    </View>
  );
}
