import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { LIVE_QUERY_KEY, refreshQueries } from "@/hooks/createQueryClient";
import { useForegroundEffect } from "@/hooks/useForegroundEffect";
import { hasErrorCode } from "@/lib/errors";
import { compressStoredVideo } from "@/lib/media/compressStoredVideo";
import { useMediaStore } from "@/stores/mediaStore";

/**
 * Compresses pending videos one at a time. The database is the queue: a job resumes after a process
 * kill, and is aborted when its row is deleted or skipped. Mount it once, above the screens.
 */
export function useVideoCompression(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const [failedIds, setFailedIds] = useState<string[]>([]);
  const { data: pendingIds = [] } = useQuery({
    queryKey: [LIVE_QUERY_KEY, "pendingCompressionIds"],
    queryFn: () => services.repositories.media.listPendingCompressionIds(),
  });
  const queuedIds = pendingIds.filter((id) => !failedIds.includes(id));
  const [activeId] = queuedIds;

  const publishProgress = useEffectEvent((mediaId: string, fraction: number) =>
    useMediaStore.setState({
      compressionJob: { mediaId, fraction, pendingCount: queuedIds.length },
    }),
  );

  // Backgrounding can interrupt the native encoder.
  useForegroundEffect(() => setFailedIds([]));

  useEffect(() => {
    if (activeId === undefined) {
      return undefined;
    }
    const controller = new AbortController();
    publishProgress(activeId, 0);
    compressStoredVideo(services, activeId, {
      signal: controller.signal,
      onProgress: (fraction) => publishProgress(activeId, fraction),
    }).then(
      () => refreshQueries(queryClient),
      (error: unknown) => {
        if (!hasErrorCode(error, "cancelled")) {
          console.warn(`Compression failed for mediaId ${activeId}`, error);
          setFailedIds((ids) => [...ids, activeId]);
        }
      },
    );
    return () => {
      controller.abort();
      useMediaStore.setState({ compressionJob: null });
    };
  }, [activeId, queryClient, services]);
}
