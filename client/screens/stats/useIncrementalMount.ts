import { useRef, useState } from "react";
import { type ScrollViewProps, useWindowDimensions } from "react-native";

/** Content is kept mounted to this many window heights below the scroll offset. */
const LOOKAHEAD_WINDOW_COUNT = 1.5;

interface IncrementalMount {
  /** The number of leading items to render. */
  mountedCount: number;
  scrollProps: ScrollViewProps;
  mountAll: () => void;
}

/**
 * Mounts a scroll view's items one at a time, as the end of its content approaches the window. A
 * changed `resetKey` starts again from `initialCount` items.
 */
export function useIncrementalMount(
  itemCount: number,
  initialCount: number,
  resetKey: string,
): IncrementalMount {
  const { height: windowHeight } = useWindowDimensions();
  const [mountedCount, setMountedCount] = useState(initialCount);
  const scrollOffsetRef = useRef(0);
  const [previousKey, setPreviousKey] = useState(resetKey);
  if (resetKey !== previousKey) {
    setPreviousKey(resetKey);
    setMountedCount(initialCount);
  }

  function mountNextIfNear(contentHeight: number): void {
    const remainingHeight = contentHeight - scrollOffsetRef.current;
    if (mountedCount < itemCount && remainingHeight < LOOKAHEAD_WINDOW_COUNT * windowHeight) {
      setMountedCount(mountedCount + 1);
    }
  }

  return {
    mountedCount,
    scrollProps: {
      // Content that is stretched to the window reports no size change when an item mounts.
      contentContainerStyle: itemCount > 0 && { flexGrow: 0 },
      scrollEventThrottle: 100,
      onContentSizeChange: (_, contentHeight) => mountNextIfNear(contentHeight),
      onScroll: ({ nativeEvent: { contentOffset, contentSize } }) => {
        scrollOffsetRef.current = contentOffset.y;
        mountNextIfNear(contentSize.height);
      },
    },
    mountAll: () => setMountedCount(itemCount),
  };
}
