import { useWindowDimensions } from 'react-native';

/** The user's text size: 1 is the default and 2 is double. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A font size or line height that follows the user's text size. A phone scales Text on its own. */
export function textLength(points: number, _maxScale?: number): number {
  return points;
}
