import { type RouteProp, useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { IndividualAvatar } from "@/components/IndividualAvatar";
import { Screen } from "@/components/Screen";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import type { IndividualTabParams } from "@/types/routes";

import { AddIncidentButton } from "./AddIncidentButton";
import { IndividualMenuButton } from "./IndividualMenuButton";

interface IndividualLayoutProps {
  focusedTab: RouteProp<IndividualTabParams>;
  children: ReactNode;
}

/** The header and floating button around an individual's tabs. */
export function IndividualLayout({ focusedTab, children }: IndividualLayoutProps): ReactElement {
  const navigation = useNavigation();
  const individual = useCurrentIndividual();
  return (
    <Screen
      title={individual.name}
      titleImage={<IndividualAvatar individual={individual} size={28} />}
      trailing={<IndividualMenuButton />}
    >
      {children}
      <AddIncidentButton
        isLabelVisible={focusedTab.name === "Calendar"}
        onPress={() =>
          navigation.navigate("IncidentEditor", {
            individualId: individual.id,
            date: focusedTab.params?.date,
          })
        }
      />
    </Screen>
  );
}
