import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AmountLine } from '@/lib/domain/review/logged';
import { AMOUNT_SIGNS } from '@/lib/domain/review/smallTrace';
import { useFormat } from '@/lib/hooks/core/contexts';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  details: string;
  mgdl: number;
  /** Under the glucose value. */
  caption: string;
}

/** A day and its details, with one glucose value at the end. Large text wraps them. */
export function RowHead({ title, details, mgdl, caption }: Props): ReactElement {
  const format = useFormat();
  const range = format.range(mgdl);
  return (
    <View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text bold className="max-w-full">
          {title}
        </Text>
        <Text size="lead" bold figures tone={range}>
          {format.glucose(mgdl)}
        </Text>
      </View>
      <View className="flex-row flex-wrap-reverse justify-between gap-x-2">
        <Text size="small" tone="muted" className="max-w-full">
          {details}
        </Text>
        <Text size="small" tone={range} className="ml-auto max-w-full">
          {caption}
        </Text>
      </View>
    </View>
  );
}

/** They are also the key to the marks under the trace. */
export function AmountLines({ lines }: { lines: AmountLine[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {lines.map(({ amount, text }) => (
        <Text key={amount} size="small" tone="muted" className="max-w-full">
          <Text size="small" tone={amount}>
            {AMOUNT_SIGNS[amount]}
          </Text>
          {`\u00a0${text}`}
        </Text>
      ))}
    </View>
  );
}
