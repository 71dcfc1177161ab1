import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsMotionReduced } from '@/lib/platform/reducedMotion';
import { IconButton } from './Button';
import { screenChanged } from './doubleTap';
import { usePalette } from './palette';
import { Pressable } from './Pressable';
import { Text } from './Text';

const SLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  title: string;
  /** The user wants it shut. It comes back if it stays rendered. */
  onClose(): void;
  children: ReactNode;
}

interface Props extends SheetProps {
  isOpen: boolean;
  isFront: boolean;
  /** Is given this sheet's view while it is in front. */
  frontView: RefObject<View | null>;
  /** It is no longer open, and has slid out of sight. */
  onGone(): void;
}

/** Android's Back, or a browser's Escape. Returns how to stop listening. */
function onBackKey(listener: () => void): () => void {
  if (Platform.OS === 'web') {
    const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && listener());
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

function Handle(): ReactElement {
  return <View className="mt-1 h-[4px] w-6 self-center rounded-full bg-divider" />;
}

export function SlidingSheet(props: Props): ReactElement {
  const { title, onClose, isOpen, isFront, frontView, onGone, children } = props;
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { card } = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const sheet = useRef<BottomSheet>(null);
  const [isInSight, setIsInSight] = useState(false);
  const index = useSharedValue(-1);
  const fading = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));
  const close = useEffectEvent(onClose);
  const leave = useEffectEvent(onGone);

  useEffect(() => {
    if (isOpen) sheet.current?.expand();
    else if (isInSight) sheet.current?.forceClose();
    else leave();
  }, [isOpen, isInSight]);

  useEffect(() => {
    if (!isFront) return;
    if (Platform.OS === 'web' && !document.activeElement?.closest('[role=dialog]'))
      frontView.current?.focus();
    return onBackKey(() => close());
  }, [isFront, frontView]);

  function onSlidShut(): void {
    setIsInSight(false);
    if (isOpen) onClose();
  }

  return (
    <View
      ref={isFront ? frontView : undefined}
      role={isFront ? 'dialog' : undefined}
      aria-label={isFront ? title : undefined}
      aria-modal={isFront || undefined}
      aria-hidden={!isFront}
      tabIndex={-1}
      testID={isOpen ? undefined : 'closing-sheet'}
      onAccessibilityEscape={onClose}
      pointerEvents={isOpen ? 'auto' : 'none'}
      className="absolute inset-0 overflow-hidden web:overflow-clip web:outline-none"
    >
      <Animated.View style={[StyleSheet.absoluteFill, fading]}>
        <Pressable aria-hidden focusable={false} onPress={onClose} className="flex-1 bg-scrim" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.column, { marginTop: top + 12 }]}
      >
        <View pointerEvents="box-none" className="flex-1">
          <BottomSheet
            ref={sheet}
            // Otherwise its boxes clip, and a browser scrolls them to a field that takes the focus as it rises.
            detached
            enablePanDownToClose
            enableOverDrag={false}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={index}
            animationConfigs={SLIDE}
            overrideReduceMotion={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never}
            backgroundComponent={null}
            handleComponent={Handle}
            style={[styles.sheet, { backgroundColor: card }]}
            onAnimate={() => setIsInSight(true)}
            onClose={onSlidShut}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" onContentSizeChange={screenChanged}>
              <View className="gap-2 px-3 pt-0.5" style={{ paddingBottom: bottom + 18 }}>
                <View className="flex-row items-center gap-1">
                  <Text heading={2} size="lead" bold maxScale={1.5} className="flex-1">
                    {title}
                  </Text>
                  <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 520, alignSelf: 'center' },
  sheet: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
});
