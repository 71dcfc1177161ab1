import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/hooks/core/navigation';
import { Column, COLUMN, Header, Page } from '../ui/Screen';

interface Props {
  title: string;
  /** Stays in view, however long the step is. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StepPage({ title, footer, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <Header title={title} onBack={goBack} />
      <Column>{children}</Column>
      {footer ? (
        <View className="border-t border-divider pt-1" style={{ paddingBottom: bottom + 12 }}>
          <View className={COLUMN}>{footer}</View>
        </View>
      ) : null}
    </Page>
  );
}
