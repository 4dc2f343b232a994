import { useOtherNameWarning } from "@/hooks/useOtherNameWarning";
import { type ProgressMutation, useProgressMutation } from "@/hooks/useProgressMutation";
import { buildDayCsv } from "@/lib/csv/export/buildDayCsv";
import { buildIncidentCsv } from "@/lib/csv/export/buildIncidentCsv";
import type { ExportLayout, ExportScope } from "@/lib/csv/export/types";
import { throwIfAborted } from "@/lib/errors";
import { createExportUri } from "@/lib/files/createExportUri";

const BUILDERS = { incidents: buildIncidentCsv, days: buildDayCsv };

export function useShareCsv(
  layout: ExportLayout,
  subjectName: string,
): ProgressMutation<ExportScope> {
  const confirmSharing = useOtherNameWarning();

  return useProgressMutation(async ({ adapters, repositories }, scope: ExportScope, options) => {
    const { text, userTexts } = await BUILDERS[layout](repositories, scope, options);
    if (
      scope.individualId !== undefined &&
      !(await confirmSharing(scope.individualId, userTexts))
    ) {
      return;
    }
    const { startDate, endDate } = scope.dateRange;
    const uri = createExportUri(
      adapters.fileSystem,
      [subjectName, layout, startDate, endDate],
      "csv",
    );
    await adapters.fileSystem.writeText(uri, text);
    throwIfAborted(options.signal);
    await adapters.sharing.shareFile(uri, "text/csv");
  });
}
