import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { ScrollContent } from "@/components/ScrollContent";
import { useIdleEffect } from "@/hooks/useIdleEffect";
import type { IndividualListItem } from "@/types/repositories/individuals";

import { BackupPrompt } from "./BackupPrompt";
import { DraftNotices } from "./DraftNotices";
import { Greeting } from "./Greeting";
import { IndividualCardHeader } from "./IndividualCardHeader";
import { MissingDetailsLink } from "./MissingDetailsLink";
import { QuickActions } from "./QuickActions";
import { WeekStrip } from "./WeekStrip";

export function IndividualList({
  individuals,
}: {
  individuals: IndividualListItem[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Opening another individual reuses the preloaded route and its evaluated modules.
  useIdleEffect(() => {
    if (individuals[0]) {
      navigation.preload("Individual", { individualId: individuals[0].id });
    }
  });
  return (
    <ScrollContent>
      <Greeting />
      {individuals.map((individual) => (
        <Card key={individual.id}>
          <IndividualCardHeader individual={individual} />
          <WeekStrip individualId={individual.id} />
          <QuickActions individual={individual} />
          <DraftNotices individualId={individual.id} />
          <MissingDetailsLink individualId={individual.id} />
        </Card>
      ))}
      <BackupPrompt />
      <ListRow
        icon="user-plus"
        title={t("home.addIndividual")}
        hasChevron
        onPress={() => navigation.navigate("IndividualEditor")}
      />
      <ListRow
        icon="book"
        title={t("home.importContact")}
        hasChevron
        onPress={() => navigation.navigate("ContactImport")}
      />
    </ScrollContent>
  );
}
