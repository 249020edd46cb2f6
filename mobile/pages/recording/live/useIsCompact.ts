import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 800;

/** Returns whether the live screen must tighten its spacing to fit without scrolling. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
