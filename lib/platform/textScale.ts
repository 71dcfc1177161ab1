import { useWindowDimensions } from 'react-native';

/** The user's text size: 1 is the default and 2 is double. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** The part of the user's text size that the app must apply itself. A phone scales Text on its own. */
export function useUnappliedTextScale(): number {
  return 1;
}
