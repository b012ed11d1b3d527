import { Platform, useWindowDimensions } from 'react-native';

/** react-native-web reports no font scale. A browser's text size setting is its root font size. */
const BROWSER_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** Whether text is so large that what stands side by side should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale * BROWSER_SCALE > 1.3;
}
