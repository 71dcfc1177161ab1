import type { ReactElement, ReactNode, Ref } from 'react';
import { type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { Column, Page } from '../../ui/Screen';

interface Props {
  action: string;
  onAction(): void;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A page that scrolls, over a button that stays under the thumb. */
export function Step({ action, onAction, ref, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <Column ref={ref}>{children}</Column>
      <View className="border-t border-divider bg-card" style={{ paddingBottom: bottom }}>
        <View className="w-full max-w-[720px] self-center p-2">
          <Button label={action} maxScale={1.5} onPress={onAction} />
        </View>
      </View>
    </Page>
  );
}
