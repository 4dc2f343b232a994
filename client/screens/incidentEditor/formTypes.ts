import type { UseFormReturn } from "react-hook-form";

import type { IncidentFormValues, ValidIncidentFormValues } from "@/lib/incidents/incidentForm";

export type IncidentFormApi = UseFormReturn<IncidentFormValues, unknown, ValidIncidentFormValues>;

/** Each field subscribes to its own value through it, so one change re-renders one field. */
export type IncidentControl = IncidentFormApi["control"];
