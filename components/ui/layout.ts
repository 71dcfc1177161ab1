import { useWindowDimensions } from 'react-native';

const TWO_COLUMNS_ABOVE = 600;

export function useIsWide(): boolean {
  return useWindowDimensions().width > TWO_COLUMNS_ABOVE;
}
