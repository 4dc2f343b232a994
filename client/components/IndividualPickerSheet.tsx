import type { ReactElement, ReactNode } from "react";

import type { Individual } from "@/types/entities";

import { IndividualAvatar } from "./IndividualAvatar";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

interface IndividualPickerSheetProps {
  title: string;
  description?: string;
  individuals: Individual[];
  onSelect: (individual: Individual) => void;
  onClose: () => void;
  /** Further rows after the individuals. */
  children?: ReactNode;
}

export function IndividualPickerSheet({
  individuals,
  onSelect,
  children,
  ...sheetProps
}: IndividualPickerSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {individuals.map((individual) => (
        <ListRow
          key={individual.id}
          title={individual.name}
          leading={<IndividualAvatar individual={individual} size={40} />}
          onPress={() => onSelect(individual)}
        />
      ))}
      {children}
    </Sheet>
  );
}
