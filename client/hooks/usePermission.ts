import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useAdapters } from "@/contexts/ServicesContext";
import type { PermissionKind, PermissionStatus } from "@/types/adapters/permissions";

import { useForegroundEffect } from "./useForegroundEffect";

export interface Permission {
  /** Undefined while loading. */
  status: PermissionStatus | undefined;
  /** True for full and limited access. */
  isGranted: boolean;
  isDenied: boolean;
  /** Shows the system prompt when the platform allows it. Resolves with `isGranted`. */
  requestAccess: () => Promise<boolean>;
}

function isGrantedStatus(status: PermissionStatus | undefined): boolean {
  return status === "granted" || status === "limited";
}

/** Tracks a permission without prompting, and rereads it on return from the system settings. */
export function usePermission(kind: PermissionKind): Permission {
  const { permissions } = useAdapters();
  const queryClient = useQueryClient();
  const queryKey = ["permission", kind];
  const { data: status, refetch } = useQuery({
    queryKey,
    queryFn: () => permissions.getStatus(kind),
    staleTime: 0,
  });
  useForegroundEffect(() => void refetch());

  async function requestAccess(): Promise<boolean> {
    const requestedStatus = await permissions.requestPermission(kind);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, requestedStatus);
    return isGrantedStatus(requestedStatus);
  }

  return {
    status,
    isGranted: isGrantedStatus(status),
    isDenied: status === "denied",
    requestAccess,
  };
}
