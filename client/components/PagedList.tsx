import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { Keyboard } from "react-native";

import { useBottomPadding } from "@/hooks/useBottomPadding";

// By default FlashList fills the first screen two rows at a time, with a layout pass for each.
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

// With a keyExtractor, FlashList 2.0.2 can keep the cell of a deleted item and draw a row twice.
interface PagedListProps<Item> extends Omit<FlashListProps<Item>, "keyExtractor"> {
  ref?: Ref<FlashListRef<Item>>;
  onEndReached: () => void;
  /** True in a tab, where the floating button would hide the last row. */
  hasFloatingButton?: boolean;
}

/** A virtualized list for the result of `usePagedQuery`. */
export function PagedList<Item>({
  hasFloatingButton = false,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding(hasFloatingButton);
  return (
    <FlashList
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      // The default follows the first visible row, which hides rows inserted or sorted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      overrideProps={OVERRIDE_PROPS}
      {...listProps}
      contentContainerStyle={[{ paddingBottom }, contentContainerStyle]}
    />
  );
}
