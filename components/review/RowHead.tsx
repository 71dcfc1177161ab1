import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Context } from '@/lib/domain/entry';
import type { AmountLine } from '@/lib/domain/review/logged';
import { AMOUNT_SIGNS } from '@/lib/domain/review/smallTrace';
import { useFormat } from '@/lib/hooks/core/contexts';
import { Caption, Text } from '../ui/Text';

interface Reading {
  mgdl: number;
  context?: Context | null;
}

/** A reading's range in its colour, or a missed target in plain bold. */
export function Status({ mgdl, context = null }: Reading): ReactElement {
  const format = useFormat();
  const isMiss = format.targetMiss(mgdl, context) !== null;
  return (
    <Text
      size="small"
      bold={isMiss}
      tone={isMiss ? 'ink' : format.range(mgdl)}
      className="ml-auto max-w-full"
    >
      {format.status(mgdl, context)}
    </Text>
  );
}

interface Props extends Reading {
  title: string;
  details: string;
}

/** A day and its details, with one glucose value at the end. Large text wraps them. */
export function RowHead({ title, details, mgdl, context }: Props): ReactElement {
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
        <Caption className="max-w-full">{details}</Caption>
        <Status mgdl={mgdl} context={context} />
      </View>
    </View>
  );
}

/** Totals of carbs and insulin. Their signs are also the key to the marks under the trace. */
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
