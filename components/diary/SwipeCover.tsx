import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useRowTools } from './rowTools';

const ACTION = 'flex-1 flex-row items-center gap-1 px-3';

interface Props {
  offset: Animated.Value;
  children: ReactNode;
}

/** Lies over the row that is being swiped: a copy of it slides aside to show the action beneath. */
export function SwipeCover({ offset, children }: Props): ReactElement {
  const { t } = useRowTools();
  const sliding = { transform: [{ translateX: offset }] };
  const deleting = {
    opacity: offset.interpolate({ inputRange: [-1, 0], outputRange: [1, 0], extrapolate: 'clamp' }),
  };
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <View className={`${ACTION} bg-accent`}>
        <Icon name="pencil" tone="onAccent" size={20} />
        <Text bold tone="onAccent">
          {t('diary.edit')}
        </Text>
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, deleting]}>
        <View className={`${ACTION} justify-end bg-low`}>
          <Text bold tone="onAccent">
            {t('common.delete')}
          </Text>
          <Icon name="trash" tone="onAccent" size={20} />
        </View>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, sliding]}>{children}</Animated.View>
    </View>
  );
}
