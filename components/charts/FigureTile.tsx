import type { ReactElement } from 'react';
import type { KeyFigure } from '@/lib/domain/charts/figures';
import { BLANK } from '@/lib/domain/charts/wording';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

export function spokenFigure({ label, value, remark, before }: KeyFigure): string {
  return [label, value, remark, before].filter((part) => part && part !== BLANK).join(', ');
}

interface Props {
  figure: KeyFigure;
  /** Marks a figure that leads to another screen. */
  isLink?: boolean;
  hint: string;
  onPress(): void;
}

export function FigureTile({ figure, isLink, hint, onPress }: Props): ReactElement {
  const { label, value, remark, before, isFlagged } = figure;
  return (
    <Pressable
      role="button"
      aria-label={spokenFigure(figure)}
      accessibilityHint={hint}
      onPress={onPress}
      className="grow rounded-sm bg-well px-[7px] py-1 active:opacity-60"
    >
      <Text size="small" bold tone={isLink ? 'accent' : 'muted'}>
        {isLink ? `${label} ›` : label}
      </Text>

      <Text size="lead" bold>
        {value}
      </Text>
      {remark && (
        <Text size="small" bold={isFlagged} tone={isFlagged ? 'veryHigh' : 'muted'}>
          {remark}
        </Text>
      )}

      {before && (
        <Text size="small" tone="muted" className="mt-auto">
          {before}
        </Text>
      )}
    </Pressable>
  );
}
