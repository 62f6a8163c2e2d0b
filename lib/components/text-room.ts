import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH } from "@/lib/theme/metrics";

/** Below this much room, a Hebrew word and a Russian phrase no longer fit side by side. */
const SIDE_BY_SIDE_WIDTH = 270;

export interface TextRoom {
  /** The content's width, in points. */
  width: number;
  /** The system's text size: 2 at 200%. */
  fontScale: number;
  /** The screen is so narrow, or the text so large, that things go one under another. */
  cramped: boolean;
}

export function useTextRoom(): TextRoom {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(windowWidth, MAX_CONTENT_WIDTH);
  return { width, fontScale, cramped: width / fontScale < SIDE_BY_SIDE_WIDTH };
}
