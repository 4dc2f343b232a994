import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { Illustration } from "@/components/Illustration";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useIndividuals } from "@/hooks/useIndividuals";
import type { StackScreenProps } from "@/types/routes";

import { FirstLaunchView } from "./FirstLaunchView";
import { IndividualList } from "./IndividualList";

export function HomeScreen({ navigation }: StackScreenProps<"Home">): ReactElement {
  const { t } = useTranslation();
  const individualsQuery = useIndividuals();
  return (
    <Screen
      title={t("common.appName")}
      titleImage={<Illustration size={26} />}
      leading={
        <IconButton
          icon="help-circle"
          label={t("home.help")}
          onPress={() => navigation.navigate("Help")}
        />
      }
      trailing={
        <IconButton
          icon="settings"
          label={t("home.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      <QueryView query={individualsQuery}>
        {(individuals) =>
          individuals.length === 0 ? (
            <FirstLaunchView />
          ) : (
            <IndividualList individuals={individuals} />
          )
        }
      </QueryView>
    </Screen>
  );
}
