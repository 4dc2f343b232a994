import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { IndividualPickerSheet } from "@/components/IndividualPickerSheet";
import { type MenuAction, showActionMenu } from "@/stores/dialogStore";
import type { Individual } from "@/types/entities";

interface EditorMenuProps {
  title: string;
  otherIndividuals: Individual[];
  onLogAnother: () => void;
  onMove: (individual: Individual) => void;
  /** Omitted for an incident that is not saved yet. */
  onDelete?: () => void;
}

export function EditorMenu({
  title,
  otherIndividuals,
  onLogAnother,
  onMove,
  onDelete,
}: EditorMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openMenu(): void {
    const actions: MenuAction[] = [
      {
        label: t("incidentEditor.logAnother"),
        description: t("incidentEditor.logAnotherDescription"),
        icon: "copy",
        onPress: onLogAnother,
      },
    ];
    if (otherIndividuals.length > 0) {
      actions.push({
        label: t("incidentEditor.move"),
        icon: "users",
        onPress: () => setIsPickerOpen(true),
      });
    }
    if (onDelete) {
      actions.push({
        label: t("incidentEditor.delete"),
        icon: "trash-2",
        isDestructive: true,
        onPress: onDelete,
      });
    }
    showActionMenu({ title, actions });
  }

  return (
    <>
      <IconButton icon="more-horizontal" label={t("common.moreOptions")} onPress={openMenu} />
      {isPickerOpen && (
        <IndividualPickerSheet
          title={t("incidentEditor.moveTitle")}
          description={t("incidentEditor.moveDescription")}
          individuals={otherIndividuals}
          onSelect={(individual) => {
            setIsPickerOpen(false);
            onMove(individual);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
