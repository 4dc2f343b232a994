import { type RouteProp, useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";
import { IndividualAvatar } from "@/components/IndividualAvatar";
import { TimerBar } from "@/components/quickLog/TimerBar";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/constants/theme";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { useIndividualMenu } from "@/hooks/useIndividualMenu";
import { useTimer } from "@/hooks/useTimer";
import type { IndividualTabParams } from "@/types/routes";

import { AddIncidentButton } from "./AddIncidentButton";

// A label would cover these tabs' values. On the others, a bare icon would suggest a note or photo.
const ICON_ONLY_TAB_NAMES: (keyof IndividualTabParams)[] = ["Table", "DailyLog", "Stats"];

interface IndividualLayoutProps {
  focusedTab: RouteProp<IndividualTabParams>;
  children: ReactNode;
}

/** The header, running timer and floating button around an individual's tabs. */
export function IndividualLayout({ focusedTab, children }: IndividualLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const individual = useCurrentIndividual();
  const openMenu = useIndividualMenu(individual);
  const { data: timer } = useTimer(individual.id);
  const { params } = focusedTab;
  return (
    <Screen
      title={individual.name}
      titleImage={<IndividualAvatar individual={individual} size={28} />}
      trailing={
        <IconButton icon="more-horizontal" label={t("common.moreOptions")} onPress={openMenu} />
      }
    >
      {timer && <TimerBar timer={timer} individualName={individual.name} style={styles.timer} />}
      {children}
      <AddIncidentButton
        isLabelVisible={!ICON_ONLY_TAB_NAMES.includes(focusedTab.name)}
        onPress={() =>
          navigation.navigate("IncidentEditor", {
            individualId: individual.id,
            date: params && "date" in params ? params.date : undefined,
          })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  timer: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
