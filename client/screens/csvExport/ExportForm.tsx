import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DateRangeField } from "@/components/DateRangeField";
import { FormContent } from "@/components/FormContent";
import { IndividualAvatar } from "@/components/IndividualAvatar";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import type { ExportLayout } from "@/lib/csv/export/types";
import type { DateRangeSelection } from "@/types/dates";
import type { Individual } from "@/types/entities";

import { ExportActions } from "./ExportActions";

const ALL_INDIVIDUALS = "all";
const MAX_NAME_LINE_COUNT = 3;
const LAYOUTS = [
  { value: "incidents", icon: "list" },
  { value: "days", icon: "calendar" },
] as const;

interface ExportFormProps {
  individuals: Individual[];
  openIndividualId: string | undefined;
}

export function ExportForm({ individuals, openIndividualId }: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const soleIndividualId = individuals.length === 1 ? individuals[0]?.id : undefined;
  const [selectedId, setSelectedId] = useState(openIndividualId ?? soleIndividualId);
  const [rangeSelection, setRangeSelection] = useState<DateRangeSelection>("all");
  const [layout, setLayout] = useState<ExportLayout>("incidents");

  const footer =
    selectedId === undefined ? (
      <>
        <Notice message={t("csvExport.individual.required")} />
        <Button icon="share" label={t("csvExport.submit")} disabled onPress={() => undefined} />
      </>
    ) : (
      <ExportActions
        // Remounting aborts an export that was started with other choices.
        key={JSON.stringify([selectedId, rangeSelection, layout])}
        individualId={selectedId === ALL_INDIVIDUALS ? undefined : selectedId}
        subjectName={
          individuals.find(({ id }) => id === selectedId)?.name ?? t("csvExport.individual.all")
        }
        rangeSelection={rangeSelection}
        layout={layout}
      />
    );

  return (
    <FormContent footer={footer}>
      <Card icon="user" title={t("csvExport.individual.title")}>
        {individuals.map((individual) => (
          <ListRow
            key={individual.id}
            title={individual.name}
            maxTitleLineCount={isLargeText ? undefined : MAX_NAME_LINE_COUNT}
            leading={<IndividualAvatar individual={individual} size={40} />}
            isSelected={individual.id === selectedId}
            onPress={() => setSelectedId(individual.id)}
          />
        ))}
        {individuals.length > 1 && (
          <ListRow
            icon="users"
            title={t("csvExport.individual.all")}
            subtitle={t("csvExport.individual.allDescription")}
            isSelected={selectedId === ALL_INDIVIDUALS}
            onPress={() => setSelectedId(ALL_INDIVIDUALS)}
          />
        )}
      </Card>
      <Card icon="file-text" title={t("csvExport.layout.title")}>
        <DateRangeField selection={rangeSelection} onChange={setRangeSelection} />
        {LAYOUTS.map(({ value, icon }) => (
          <ListRow
            key={value}
            icon={icon}
            title={t(`csvExport.layout.${value}`)}
            subtitle={t(`csvExport.layout.${value}Description`)}
            isSelected={value === layout}
            onPress={() => setLayout(value)}
          />
        ))}
      </Card>
    </FormContent>
  );
}
