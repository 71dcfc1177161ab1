import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Chart, Destination } from '@/lib/domain/charts/drawing';
import { stopText } from '@/lib/domain/charts/touch';
import { Button } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

const PAGE_ROWS = 31;
/** With less than this many ems to a column, each row becomes a line of text that wraps. */
const MIN_COLUMN_EMS = 4.6;
/** A long note wraps rather than squeezing the other columns. */
const MAX_SHARE = 20;

interface Props {
  chart: Chart;
  onOpen?(destination: Destination): void;
}

/** Each column's share of the width, by its longest text. */
function columnShares(rows: string[][]): number[] {
  return rows[0]!.map(
    (_, column) => Math.min(MAX_SHARE, Math.max(...rows.map((row) => row[column]!.length))) + 2,
  );
}

function Cells({
  cells,
  shares,
  isHead,
}: {
  cells: string[];
  shares: number[];
  isHead?: boolean;
}): ReactElement[] {
  return cells.map((cell, index) => (
    <Text
      key={index}
      size="small"
      bold={index === 0 && !isHead}
      tone={isHead ? 'muted' : 'ink'}
      style={{ flex: shares[index] }}
    >
      {cell}
    </Text>
  ));
}

/** A chart's values as text. A row opens whatever its mark would. */
export function ChartTable({ chart, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { columns, stops, width, fontSize } = chart;
  const [shown, setShown] = useState(PAGE_ROWS);
  const hasColumns = width / columns.length >= MIN_COLUMN_EMS * fontSize;
  const rows = stops.slice(0, shown).map((stop) => ({ stop, cells: stop.cells() }));
  const shares = columnShares([columns, ...rows.map(({ cells }) => cells)]);
  return (
    <View>
      {hasColumns && (
        <View aria-hidden className="flex-row gap-0.5 pb-1">
          <Cells cells={columns} shares={shares} isHead />
        </View>
      )}
      {rows.map(({ stop, cells }, index) => {
        const opens = onOpen && stop.opens;
        const Row = opens ? Pressable : View;
        const text = stopText(chart, stop);
        return (
          <Row
            key={index}
            accessible
            role={opens ? 'button' : 'group'}
            aria-label={text}
            {...(opens && { onPress: () => onOpen?.(opens) })}
            className={`flex-row items-center gap-0.5 border-t border-divider py-1 ${opens ? 'min-h-tap active:bg-well' : ''}`}
          >
            {hasColumns ? (
              <Cells cells={cells} shares={shares} />
            ) : (
              <Text size="small" className="flex-1">
                {text}
              </Text>
            )}
          </Row>
        );
      })}
      {shown < stops.length && (
        <Button look="quiet" label={t('charts.moreRows')} onPress={() => setShown(shown + PAGE_ROWS)} />
      )}
    </View>
  );
}
