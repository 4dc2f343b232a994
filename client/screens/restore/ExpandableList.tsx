import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";

const PAGE_SIZE = 10;

interface ExpandableListProps<Item> {
  items: Item[];
  /** The element must have a key. */
  renderItem: (item: Item) => ReactElement;
}

/** Mounts one page of `items` at a time, because a preview can list thousands. */
export function ExpandableList<Item>({
  items,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          isCompact
          variant="text"
          label={t("restore.preview.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
