import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";

interface ExpandableListProps<Item> {
  items: Item[];
  pageSize?: number;
  /** Defaults to `pageSize`. */
  initialCount?: number;
  /** The element must have a key. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** Mounts one page of `items` at a time, for a long list inside a card or another scroll view. */
export function ExpandableList<Item>({
  items,
  pageSize = 50,
  initialCount,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount ?? pageSize);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          isCompact
          variant="text"
          label={t("common.showMore", { count: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </>
  );
}
