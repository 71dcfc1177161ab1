import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type LastLine, lastLoggedRows } from '@/lib/domain/diary/lastLogged';
import { useWording } from '@/lib/hooks/core/contexts';
import { useDevice } from '@/lib/hooks/core/device';
import type { Live } from '@/lib/hooks/core/live';
import { useNow } from '@/lib/hooks/core/now';
import { useLastDoses } from '@/lib/hooks/diary/lastLogged';
import { Problem } from './Problem';
import { Caption, Text } from './Text';

interface Props {
  /** The texts of note reminders, to list after the doses. */
  lines?: Live<LastLine[]>;
  /** Full-size rows under the title. Otherwise they are small lines beside it. */
  isRoomy?: boolean;
}

/** Answers "Did I already take it?" with the last rapid dose and the last basal dose. */
export function LastDoses({ lines, isRoomy }: Props): ReactElement | null {
  const wording = useWording();
  const now = useNow();
  const timeZone = useDevice((device) => device.timeZone);
  const doses = useLastDoses();
  const title = wording.t('diary.lastLogged');
  // Showing nothing would read as "nothing taken".
  if (doses.isError || lines?.isError) return <Problem text={`${title}: ${wording.t('common.notLoaded')}`} />;
  const rows = lastLoggedRows(doses.data ?? [], lines?.data ?? [], now, timeZone, wording);
  if (rows.length === 0) return null;

  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${rows.map(({ what, when }) => `${what}, ${when}`).join('; ')}`}
      testID="last-doses"
      className={isRoomy ? 'gap-[2px]' : 'flex-row flex-wrap gap-x-2'}
    >
      <Caption>{title}</Caption>
      {isRoomy ? (
        rows.map(({ what, when }, index) => (
          <View key={index} className="flex-row flex-wrap justify-between gap-x-2">
            <Text numberOfLines={2} className="shrink">
              {what}
            </Text>
            <Text className="grow text-right">{when}</Text>
          </View>
        ))
      ) : (
        <Text size="small" className="max-w-full">
          {rows.map(({ what, when }) => `${what} · ${when}`).join('\n')}
        </Text>
      )}
    </View>
  );
}
