import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";

const PAGE_SIZE = 50;

interface ExpandableListProps<Item> {
  items: Item[];
  initialCount?: number;
  renderItem: (item: Item, index: number) => ReactNode;
}

/** Renders a page at a time, because a file can hold thousands of names, labels or errors. */
export function ExpandableList<Item>({
  items,
  initialCount = PAGE_SIZE,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          isCompact
          variant="text"
          label={t("csvImport.showMore", { count: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
