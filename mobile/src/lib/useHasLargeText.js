import { useWindowDimensions } from 'react-native';

/** Whether the system's font scale is too large for controls to sit side by side. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale >= 1.4;
}
