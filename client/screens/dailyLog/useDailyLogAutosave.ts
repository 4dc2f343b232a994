import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { LIVE_QUERY_KEY } from "@/hooks/createQueryClient";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import type { LocalDate } from "@/types/dates";
import type { DailyLog, MedicationDose } from "@/types/entities";
import type { DaySummary } from "@/types/incidentQuery";
import type { Repositories } from "@/types/repositories";
import type { DailyLogChanges } from "@/types/repositories/dailyLogs";

export type DailyLogValues = Required<DailyLogChanges>;

const SAVED_INDICATOR_DURATION_MS = 2500;
const EMPTY_VALUES: DailyLogValues = {
  gluten: "unknown",
  casein: "unknown",
  sleep: "unknown",
  medicationDoses: [],
};

export interface DailyLogWrite {
  date: LocalDate;
  changes: DailyLogChanges;
  onSuccess?: () => void;
}

interface StoredDay {
  dailyLog: DailyLog | null;
  summary: DaySummary | undefined;
  previousDoses: MedicationDose[];
}

interface DailyLogAutosave {
  query: UseQueryResult<StoredDay>;
  /** The stored values with every pending write applied. A failed write no longer applies. */
  values: DailyLogValues;
  isSaving: boolean;
  /** The changes of the latest write, for `SAVED_INDICATOR_DURATION_MS` after it succeeds. */
  savedChanges: DailyLogChanges;
  saveChanges: (write: DailyLogWrite) => void;
}

async function readStoredDay(
  { dailyLogs, incidents }: Repositories,
  individualId: string,
  date: LocalDate,
): Promise<StoredDay> {
  const [dailyLog, [summary], previousDoses] = await Promise.all([
    dailyLogs.getDailyLog(individualId, date),
    incidents.listDaySummaries(individualId, { startDate: date, endDate: date }),
    dailyLogs.listPreviousDoses(individualId, date),
  ]);
  return { dailyLog, summary, previousDoses };
}

function createQueryKey(individualId: string, date: LocalDate): string[] {
  return ["dailyLogDay", individualId, date];
}

export function useDailyLogAutosave(date: LocalDate): DailyLogAutosave {
  const { id: individualId } = useCurrentIndividual();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const [pendingWrites, setPendingWrites] = useState<DailyLogWrite[]>([]);
  const [savedWrite, setSavedWrite] = useState<DailyLogWrite | null>(null);
  const query = useRepositoryQuery(
    createQueryKey(individualId, date),
    (repositories) => readStoredDay(repositories, individualId, date),
    { shouldKeepPreviousData: true },
  );

  useEffect(() => {
    if (savedWrite !== null) {
      const timeoutId = setTimeout(() => setSavedWrite(null), SAVED_INDICATOR_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [savedWrite]);

  function removePendingWrite(write: DailyLogWrite): void {
    setPendingWrites((writes) => writes.filter((pendingWrite) => pendingWrite !== write));
  }

  const { mutate: startWrite } = useServiceMutation(
    ({ repositories }, write: DailyLogWrite) =>
      repositories.dailyLogs.saveDailyLog(individualId, write.date, write.changes),
    {
      onSuccess: (dailyLog, write) => {
        // Without this update, the control would show its old value until the refetch completes.
        queryClient.setQueryData<StoredDay>(
          [LIVE_QUERY_KEY, ...createQueryKey(individualId, write.date)],
          (storedDay) => storedDay && { ...storedDay, dailyLog },
        );
        removePendingWrite(write);
        setSavedWrite(write);
        write.onSuccess?.();
      },
      onError: (error, write) => {
        removePendingWrite(write);
        setSavedWrite(null);
        showErrorToast(error);
      },
    },
  );

  function saveChanges(write: DailyLogWrite): void {
    setPendingWrites((writes) => [...writes, write]);
    startWrite(write);
  }

  const dateWrites = pendingWrites.filter((write) => write.date === date);
  const values = dateWrites.reduce<DailyLogValues>(
    (previousValues, { changes }) => ({ ...previousValues, ...changes }),
    query.data?.dailyLog ?? EMPTY_VALUES,
  );
  const isSaving = dateWrites.length > 0;
  const savedChanges = !isSaving && savedWrite?.date === date ? savedWrite.changes : {};
  return { query, values, isSaving, savedChanges, saveChanges };
}
