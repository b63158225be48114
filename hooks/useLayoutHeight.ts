import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns a view's height, and the `onLayout` handler that measures it. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  return [
    height,
    (event: LayoutChangeEvent) => setHeight(Math.round(event.nativeEvent.layout.height)),
  ] as const;
}
