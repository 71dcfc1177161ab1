import { Children, type ReactElement, type ReactNode } from 'react';
import { type ViewProps } from 'react-native';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Rows';

/** A card of rows with a line between each two. */
export function RowCard({ children, ...rest }: ViewProps): ReactElement {
  const divided = (row: ReactNode, index: number): ReactNode => (
    <>
      {index > 0 && <Divider />}
      {row}
    </>
  );
  return (
    <Card flush {...rest}>
      {Children.map(Children.toArray(children), divided)}
    </Card>
  );
}
