import { useAdapters } from "@/contexts/ServicesContext";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import type { Media } from "@/types/entities";
import type { IncidentListItem } from "@/types/incidentQuery";

export interface ViewerItem {
  media: Media;
  /** Absolute URI of `media.fileUri`. */
  uri: string;
  isFileMissing: boolean;
  incident: IncidentListItem | null;
}

/** Undefined while the first item loads, and once the row is deleted. */
export function useViewerItem(mediaId: string): ViewerItem | undefined {
  const { fileSystem } = useAdapters();
  const { data: item } = useRepositoryQuery(
    ["viewerItem", mediaId],
    async (repositories): Promise<ViewerItem | null> => {
      const media = await repositories.media.getMedia(mediaId);
      if (media === null) {
        return null;
      }
      const { fileUri, incidentId } = media;
      const uri = fileSystem.resolveDocumentUri(fileUri);
      return {
        media,
        uri,
        isFileMissing: (await fileSystem.getFileSize(uri)) === null,
        incident: incidentId === null ? null : await repositories.incidents.getIncident(incidentId),
      };
    },
    { shouldKeepPreviousData: true },
  );
  return item ?? undefined;
}
