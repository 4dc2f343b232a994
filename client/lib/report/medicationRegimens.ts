import { normalizeAmount } from "@/lib/dailyLogs/medicationDoses";
import { addDays } from "@/lib/dates/localDate";
import { groupBy } from "@/lib/groupBy";
import { normalizeLabel } from "@/lib/text";
import type { DateRange, LocalDate } from "@/types/dates";
import type { DailyLog, MedicationDose } from "@/types/entities";

interface MedicationDay {
  name: string;
  /** Every dose of the day, with equal amounts counted together. */
  doses: { amount: string; count: number }[];
  date: LocalDate;
}

/** The days on which one medication was logged with the same amounts, equally often. */
export interface MedicationRegimen extends Omit<MedicationDay, "date"> {
  /** From the first such day to the last. */
  dateRange: DateRange;
  /** Consecutive days, oldest first. A day without the regimen is never interpolated. */
  runs: DateRange[];
  dayCount: number;
}

function countDoses(doses: MedicationDose[]): MedicationDay["doses"] {
  return [...groupBy(doses, ({ dose }) => normalizeAmount(dose)).values()].map((group) => ({
    amount: group[0].dose,
    count: group.length,
  }));
}

function groupByName<Item extends { name: string }>(items: Item[]): [Item, ...Item[]][] {
  return [...groupBy(items, ({ name }) => normalizeLabel(name)).values()];
}

function createDosesKey({ doses }: MedicationDay): string {
  return JSON.stringify(doses.map(({ amount, count }) => [normalizeAmount(amount), count]).sort());
}

function buildRegimen(days: [MedicationDay, ...MedicationDay[]]): MedicationRegimen {
  const { name, doses, date: startDate } = days[0];
  const dateRange = { startDate, endDate: startDate };
  const runs: DateRange[] = [];
  for (const { date } of days) {
    const lastRun = runs[runs.length - 1];
    if (lastRun && addDays(lastRun.endDate, 1) === date) {
      lastRun.endDate = date;
    } else {
      runs.push({ startDate: date, endDate: date });
    }
    dateRange.endDate = date;
  }
  return { name, doses, dateRange, runs, dayCount: days.length };
}

function getLatestStart(regimens: MedicationRegimen[]): number {
  return Math.max(...regimens.map(({ dateRange }) => Date.parse(dateRange.startDate)));
}

/**
 * `dailyLogs` must be oldest first. The most recently started or changed medication comes first,
 * with its regimens oldest first.
 */
export function listRegimens(dailyLogs: readonly DailyLog[]): MedicationRegimen[] {
  const days = dailyLogs.flatMap(({ date, medicationDoses }) =>
    groupByName(medicationDoses).map((doses) => ({
      date,
      name: doses[0].name,
      doses: countDoses(doses),
    })),
  );
  return groupByName(days)
    .map((medicationDays) =>
      [...groupBy(medicationDays, createDosesKey).values()].map(buildRegimen),
    )
    .sort((first, second) => getLatestStart(second) - getLatestStart(first))
    .flat();
}

/**
 * At most `maxCount` of `regimens`, in their order. Each medication contributes two at a time, most
 * recently logged first, so that both sides of its latest dose change precede any older regimen.
 */
export function selectRegimens(
  regimens: MedicationRegimen[],
  maxCount: number,
): MedicationRegimen[] {
  const selectedRegimens = groupByName(regimens)
    .flatMap((group) =>
      group
        .sort((first, second) => second.dateRange.endDate.localeCompare(first.dateRange.endDate))
        .map((regimen, index) => ({ regimen, pairIndex: Math.floor(index / 2) })),
    )
    .sort((first, second) => first.pairIndex - second.pairIndex)
    .slice(0, maxCount)
    .map(({ regimen }) => regimen);
  return regimens.filter((regimen) => selectedRegimens.includes(regimen));
}
