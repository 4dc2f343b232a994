import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { showActionMenu } from "@/stores/dialogStore";
import type { Category } from "@/types/entities";

import { CategoryLabel, CategoryRow } from "./CategoryRow";

const MOVES = [
  { name: "moveUp", icon: "arrow-up", offset: -1 },
  { name: "moveDown", icon: "arrow-down", offset: 1 },
] as const;

interface ActiveCategoryRowProps {
  category: Category;
  index: number;
  rowCount: number;
  onEdit: (category: Category) => void;
  onMove: (category: Category, targetIndex: number) => void;
  onHide: (category: Category) => void;
  onRemove: (category: Category) => void;
}

/** The menu and the accessibility actions offer the same moves as dragging. */
export function ActiveCategoryRow({
  category,
  index,
  rowCount,
  onEdit,
  onMove,
  onHide,
  onRemove,
}: ActiveCategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const moveActions = MOVES.filter(
    ({ offset }) => index + offset >= 0 && index + offset < rowCount,
  ).map(({ name, icon, offset }) => ({
    name,
    icon,
    label: t(`categories.${name}`),
    onPress: () => onMove(category, index + offset),
  }));

  function openMenu(): void {
    showActionMenu({
      title: category.label,
      actions: [
        { label: t("categories.edit"), icon: "edit-2", onPress: () => onEdit(category) },
        ...moveActions,
        {
          label: t("categories.hide"),
          description: t("categories.hideDescription"),
          icon: "eye-off",
          onPress: () => onHide(category),
        },
        {
          label: t("categories.remove"),
          icon: "trash-2",
          isDestructive: true,
          onPress: () => onRemove(category),
        },
      ],
    });
  }

  return (
    <CategoryRow>
      <Touchable
        aria-label={category.label}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        feedback="dim"
        onPress={openMenu}
        style={styles.target}
      >
        <CategoryLabel category={category} />
      </Touchable>
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon name="menu" color="onSurfaceVariant" />
        </View>
      </Sortable.Handle>
    </CategoryRow>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  handle: { width: 52, height: 56, alignItems: "center", justifyContent: "center" },
});
