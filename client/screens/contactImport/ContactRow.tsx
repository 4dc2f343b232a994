import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CharacterBadge } from "@/components/CharacterBadge";
import { IconBadge } from "@/components/IconBadge";
import { ListRow } from "@/components/ListRow";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { DeviceContact } from "@/types/adapters/contacts";

interface ContactRowProps {
  contact: DeviceContact;
  onSelect: (contact: DeviceContact) => void;
}

export function ContactRow({ contact, onSelect }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [initial] = contact.name.toUpperCase();
  const badgeColors = { fill: colors.primaryContainer, text: colors.primary };
  return (
    <ListRow
      title={contact.name || t("contacts.nameless")}
      leading={
        initial ? (
          <CharacterBadge character={initial} size={40} colors={badgeColors} />
        ) : (
          <IconBadge name="user" />
        )
      }
      onPress={() => onSelect(contact)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
