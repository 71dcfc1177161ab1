import { type ReactElement, useState } from 'react';
import { partName } from '@/lib/domain/charts/wording';
import { DAY_PART_HOURS, type DayPart } from '@/lib/domain/dayParts';
import { partItems } from '@/lib/domain/diary/items';
import type { Day } from '@/lib/domain/time';
import { useWording } from '@/lib/hooks/core/contexts';
import { goBack } from '@/lib/hooks/core/navigation';
import { showDiaryDay } from '@/lib/hooks/diary/navigation';
import { useWholeDay } from '@/lib/hooks/diary/pages';
import { BesideEditor } from '../editor/BesideEditor';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { Header, Page } from '../ui/Screen';
import { DayList } from './DayList';
import { DiaryItem } from './DiaryItem';
import { CLEAR_OF_BUTTON } from './DiaryList';
import { AddEntryButton } from './DiaryScreen';
import { RowsArea } from './RowsArea';

/** The entries behind one cell of the Logbook. */
export function DayPartScreen({ day, part }: { day: Day; part: DayPart }): ReactElement {
  const wording = useWording();
  const [isSensorOpen, setIsSensorOpen] = useState(false);
  const wholeDay = (
    <Button
      look="quiet"
      maxScale={1.3}
      label={wording.t('diary.wholeDay')}
      onPress={() => showDiaryDay(day)}
    />
  );
  return (
    <BesideEditor>
      <Page>
        <Header title={partName(wording, part)} onBack={goBack} actions={wholeDay} />
        <RowsArea>
          <Loaded query={useWholeDay(day)}>
            {(data) => (
              <DayList
                testID="part-list"
                data={partItems(data, day, part, isSensorOpen)}
                renderItem={({ item }) => (
                  <DiaryItem item={item} isPart onToggleSensor={() => setIsSensorOpen(!isSensorOpen)} />
                )}
                stickyHeaderIndices={undefined}
                contentContainerStyle={CLEAR_OF_BUTTON}
              />
            )}
          </Loaded>
        </RowsArea>
        <AddEntryButton request={{ day, minuteOfDay: DAY_PART_HOURS[part][0] * 60 }} />
      </Page>
    </BesideEditor>
  );
}
