import type { IncidentSort } from "@/types/incidentQuery";

export const NEWEST_FIRST: IncidentSort = { column: "date", direction: "descending" };
