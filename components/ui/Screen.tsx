import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Adds a back button. */
  onBack?(): void;
  actions?: ReactNode;
}

export function Header({ title, onBack, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-control flex-row flex-wrap content-center items-center px-2">
      <View className="max-w-full grow flex-row items-center">
        {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
        <Text heading={1} size={onBack ? 'title' : 'headline'} bold maxScale={1.3} className="shrink px-1">
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

/** Fills the window, clear of the status bar, any notch at the side, and the keyboard. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View className="flex-1" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const COLUMN = 'w-full max-w-[720px] gap-2 self-center px-2 pt-0.5';

/** Cards in a column that scrolls. */
export function Column({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView ref={ref} className="flex-1" keyboardShouldPersistTaps="handled">
      <View className={COLUMN} style={{ paddingBottom: bottom + 24 }}>
        {children}
      </View>
    </ScrollView>
  );
}

interface ScreenProps extends HeaderProps {
  /** Stays in view, however long the column is. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The usual screen: a header over one column. */
export function Screen({ children, footer, ...header }: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <Header {...header} />
      <Column>{children}</Column>
      {footer ? (
        <View className="border-t border-divider pt-1" style={{ paddingBottom: bottom + 12 }}>
          <View className={COLUMN}>{footer}</View>
        </View>
      ) : null}
    </Page>
  );
}
