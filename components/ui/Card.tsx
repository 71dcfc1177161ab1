import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  /** No padding, for rows that reach the edges. */
  flush?: boolean;
}

export function Card({ title, flush, className = '', children, ...rest }: Props): ReactElement {
  const inside = flush ? 'overflow-hidden' : 'gap-2 p-3';
  return (
    <View {...rest} className={`rounded-lg bg-card shadow-card ${inside} ${className}`}>
      {title !== undefined && (
        <Text heading={2} bold>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text heading={2} size="small" bold tone="muted" className="px-1 pt-1 tracking-[0.6px] uppercase">
      {children}
    </Text>
  );
}
