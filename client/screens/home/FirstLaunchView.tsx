import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { MessageView } from "@/components/MessageView";

export function FirstLaunchView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView title={t("home.emptyTitle")} message={t("home.emptyMessage")}>
      <Button
        icon="user-plus"
        label={t("home.addIndividual")}
        onPress={() => navigation.navigate("IndividualEditor")}
      />
      <Button
        variant="tonal"
        icon="book"
        label={t("home.importContact")}
        onPress={() => navigation.navigate("ContactImport")}
      />
      <View>
        <Button
          isCompact
          variant="text"
          label={t("home.restore")}
          onPress={() => navigation.navigate("Restore")}
        />
        <Button
          isCompact
          variant="text"
          label={t("csvImport.title")}
          onPress={() => navigation.navigate("CsvImport")}
        />
      </View>
      <View style={styles.privacy}>
        <Icon name="lock" size={12} color="onSurfaceVariant" />
        <AppText variant="caption" color="onSurfaceVariant">
          {t("home.privacy")}
        </AppText>
      </View>
    </MessageView>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
});
