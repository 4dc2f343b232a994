import type { TFunction } from "i18next";

import { formatElapsedTime } from "@/lib/dates/formatElapsedTime";
import { createStartFromInstant } from "@/lib/dates/incidentStart";
import type { Formatter } from "@/lib/i18n/createFormatter";
import type { Media } from "@/types/entities";

/** An accessible name: "Video, 0:20, Today, 15:20". */
export function describeMedia(t: TFunction, formatter: Formatter, media: Media): string {
  return [
    t(`media.types.${media.type}`),
    ...(media.durationSec === null ? [] : [formatElapsedTime(media.durationSec)]),
    formatter.formatStart(createStartFromInstant(media.capturedAt)),
  ].join(", ");
}
