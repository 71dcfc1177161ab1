import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../ui/layout';

const SHORT_BELOW = 480;
/** The smallest widths of the form with the keypad beside it, and of a list beside both. */
const SIDEWAYS_WIDTH = 520;
const LIST_WIDTH = 310;

interface EditorLayout {
  /** The keypad is beside the form, because the window is too short for it to be beneath. */
  isSideways: boolean;
  hasColumn: boolean;
  keyHeight: number;
}

export function useEditorLayout(): EditorLayout {
  const { width, height } = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();
  const isSideways = height < SHORT_BELOW && width >= SIDEWAYS_WIDTH;
  const hasColumn = useIsWide() && (!isSideways || width - left - right >= SIDEWAYS_WIDTH + LIST_WIDTH);
  return { isSideways, hasColumn, keyHeight: height - bottom >= 840 ? 52 : 44 };
}
