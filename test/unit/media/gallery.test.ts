import { toDeviceDate } from "@/lib/dates/localDate";
import { formatByteCount } from "@/lib/files/formatByteCount";
import { buildGalleryRows } from "@/lib/media/buildGalleryRows";

import {
  buildMedia,
  createTestRepositories,
  insertDraft,
  insertIncident,
  insertMedia,
} from "../../fixtures";

it("starts a new row when a row is full and when the month changes", () => {
  const mediaItems = ["2026-06-09", "2026-06-08", "2026-06-01", "2025-06-30"].map((date) =>
    buildMedia({ capturedAt: toDeviceDate(date).getTime() }),
  );

  const rows = buildGalleryRows(mediaItems, 2);

  expect(rows.map((row) => [row.monthDate, row.mediaItems.length])).toEqual([
    ["2026-06-09", 2],
    [null, 1],
    ["2025-06-30", 1],
  ]);
});

it.each([
  [0, "0 KB"],
  [999_999, "1 MB"],
  [12_440_000, "12.4 MB"],
  [2_500_000_000, "2.5 GB"],
])("formats %d bytes as %s", (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});

describe("queries", () => {
  let repositories;
  let incident;

  beforeEach(async () => {
    repositories = await createTestRepositories();
    incident = await insertIncident(repositories);
  });

  it("lists the media of an incident together with that of its draft", async () => {
    const draft = await insertDraft(repositories, { individualId: incident.individualId });
    const savedMedia = await insertMedia(repositories, { incidentId: incident.id, capturedAt: 1 });
    const draftMedia = await insertMedia(repositories, { draftId: draft.id, capturedAt: 2 });
    await insertMedia(repositories, { individualId: incident.individualId });

    const ids = await repositories.media.listMediaIds({
      incidentId: incident.id,
      draftId: draft.id,
    });

    expect(ids).toEqual([draftMedia.id, savedMedia.id]);
  });

  it("lists only the incidents that have media", async () => {
    await insertIncident(repositories, { individualId: incident.individualId });
    await insertMedia(repositories, { incidentId: incident.id });
    await insertMedia(repositories, { incidentId: incident.id });

    const incidents = await repositories.media.listIncidentsWithMedia(incident.individualId, {
      offset: 0,
      limit: 10,
    });

    expect(incidents).toMatchObject([{ id: incident.id, photoCount: 2 }]);
  });

  it("totals the size of every individual's media", async () => {
    await insertMedia(repositories, { sizeBytes: 3e9 });
    await insertMedia(repositories, { sizeBytes: 2e9 });

    expect(await repositories.media.getUsage()).toEqual({ mediaCount: 2, sizeBytes: 5e9 });
  });
});
