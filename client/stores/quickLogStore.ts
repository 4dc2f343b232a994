import { create } from "zustand";

import type { Timestamp } from "@/types/dates";

export interface QuickLogRequest {
  /** Null until the user chooses an individual. */
  individualId: string | null;
  /** Start of the incident, or the stop time of the individual's running timer. */
  requestedAt: Timestamp;
}

export const useQuickLogStore = create<{ request: QuickLogRequest | null }>(() => ({
  request: null,
}));

export function openQuickLog(individualId: string | null): void {
  useQuickLogStore.setState({ request: { individualId, requestedAt: Date.now() } });
}

export function closeQuickLog(): void {
  useQuickLogStore.setState({ request: null });
}
