import { useWindowDimensions } from "react-native";

/** Material's compact height class. */
const MAX_COMPACT_HEIGHT = 480;

/** True for a phone in landscape, and false for a tablet. */
export function useIsCompactLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < MAX_COMPACT_HEIGHT;
}
