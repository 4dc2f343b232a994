import type { Severity } from "@/types/entities";

export const SEVERITIES = [1, 2, 3, 4, 5] as const satisfies readonly Severity[];
