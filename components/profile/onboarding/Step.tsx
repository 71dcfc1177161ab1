import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { Problem } from '../../ui/Problem';
import { Column, Page } from '../../ui/Screen';

interface Props {
  action: string;
  onAction(): void;
  problem?: string;
  children: ReactNode;
}

/** A page that scrolls, over a button that stays under the thumb. */
export function Step({ action, onAction, problem, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <Column>{children}</Column>
      <View className="border-t border-divider bg-card" style={{ paddingBottom: bottom }}>
        <View className="w-full max-w-[720px] gap-1 self-center p-2">
          {problem && <Problem text={problem} />}
          <Button label={action} maxScale={1.5} onPress={onAction} />
        </View>
      </View>
    </Page>
  );
}
