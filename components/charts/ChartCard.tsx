import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Chart, Destination } from '@/lib/domain/charts/drawing';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ChartTable } from './ChartTable';
import { TouchChart } from './TouchChart';

interface Props {
  chart: Chart | null;
  testID: string;
  onOpen?(destination: Destination): void;
  /** Shown between the title and the chart. */
  controls?: ReactNode;
  children?: ReactNode;
}

export function ChartCard({ chart, testID, onOpen, controls, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isTable, setIsTable] = useState(false);
  if (!chart) return null;
  const { title } = chart;
  return (
    <Card testID={testID}>
      <View className="-mt-2 -mr-2 -mb-2 flex-row items-center">
        <Text heading={2} bold className="flex-1">
          {title}
        </Text>
        <IconButton
          icon={isTable ? 'analytics-outline' : 'list-outline'}
          label={t(isTable ? 'charts.asChart' : 'charts.asTable', { title })}
          onPress={() => setIsTable(!isTable)}
        />
      </View>
      {controls}
      {isTable ? <ChartTable chart={chart} onOpen={onOpen} /> : <TouchChart chart={chart} onOpen={onOpen} />}
      {children}
    </Card>
  );
}
