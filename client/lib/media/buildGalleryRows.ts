import { toLocalDate } from "@/lib/dates/localDate";
import type { LocalDate } from "@/types/dates";
import type { Media } from "@/types/entities";

export interface GalleryRow {
  /** A date in the month that this row starts; null when it continues the previous row's month. */
  monthDate: LocalDate | null;
  mediaItems: Media[];
}

function getMonthIndex({ capturedAt }: Media): number {
  const date = new Date(capturedAt);
  return date.getFullYear() * 12 + date.getMonth();
}

/** Splits chronologically sorted `mediaItems` into grid rows. Each month starts a new row. */
export function buildGalleryRows(mediaItems: Media[], columnCount: number): GalleryRow[] {
  const rows: GalleryRow[] = [];
  let previousMonthIndex: number | undefined;
  for (const media of mediaItems) {
    const lastRow = rows[rows.length - 1];
    const monthIndex = getMonthIndex(media);
    const isNewMonth = monthIndex !== previousMonthIndex;
    if (lastRow && !isNewMonth && lastRow.mediaItems.length < columnCount) {
      lastRow.mediaItems.push(media);
    } else {
      const monthDate = isNewMonth ? toLocalDate(media.capturedAt) : null;
      rows.push({ monthDate, mediaItems: [media] });
    }
    previousMonthIndex = monthIndex;
  }
  return rows;
}
