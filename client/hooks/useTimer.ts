import type { UseQueryResult } from "@tanstack/react-query";

import type { Timer } from "@/types/entities";

import { useRepositoryQuery } from "./useRepositoryQuery";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

export function useTimer(individualId: string): UseQueryResult<Timer | null> {
  return useRepositoryQuery(["timer", individualId], ({ timers }) => timers.getTimer(individualId));
}

export function useStartTimer(): ServiceMutation<Timer> {
  return useServiceMutation(({ repositories }, timer: Timer) =>
    repositories.timers.startTimer(timer),
  );
}
