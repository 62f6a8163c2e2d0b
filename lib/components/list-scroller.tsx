import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

/**
 * A virtualised list's `renderScrollComponent`. The web reports the end of a scroll late, and as
 * offset 0 if another screen is in front by then. A list that believed it would come back blank.
 */
export function renderListScroller({
  onScroll,
  ...rest
}: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...rest}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
    />
  );
}
