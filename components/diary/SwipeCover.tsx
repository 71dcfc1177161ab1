import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Box } from '../ui/elements';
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
    <Box aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Box className={`${ACTION} bg-accent`}>
        <Icon name="pencil" tone="onAccent" size={20} />
        <Text bold tone="onAccent">
          {t('diary.edit')}
        </Text>
      </Box>
      <Animated.View style={[StyleSheet.absoluteFill, deleting]}>
        <Box className={`${ACTION} justify-end bg-low`}>
          <Text bold tone="onAccent">
            {t('common.delete')}
          </Text>
          <Icon name="trash" tone="onAccent" size={20} />
        </Box>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, sliding]}>{children}</Animated.View>
    </Box>
  );
}
