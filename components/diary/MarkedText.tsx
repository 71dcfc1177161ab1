import type { ReactNode } from 'react';
import { textParts } from '@/lib/domain/diary/highlight';
import { Text } from '../ui/Text';
import type { TextSize } from '../ui/typeScale';

interface Props {
  text: string;
  /** Folded. */
  terms: string[];
  /** That of the Text around it. */
  size: TextSize;
}

/** Goes inside a Text, and sets off tags and matches. */
export function MarkedText({ text, terms, size }: Props): ReactNode {
  return textParts(text, terms).map(({ text, isTag, isMatch }, index) =>
    isTag || isMatch ? (
      <Text
        key={index}
        testID={isMatch ? 'match' : 'tag'}
        size={size}
        bold
        tone={isMatch ? 'ink' : 'accent'}
        className={isMatch ? 'bg-high-tint' : ''}
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
