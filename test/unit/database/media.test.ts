import { createId } from "@/lib/createId";

import { FIRST_PAGE, getIds } from "./support";
import {
  buildMedia,
  createTestRepositories,
  insertDraft,
  insertIncident,
  insertIndividual,
  insertMedia,
} from "../../fixtures";

let repositories;
let individualId;

beforeEach(async () => {
  repositories = await createTestRepositories();
  individualId = (await insertIndividual(repositories)).id;
});

const listIds = async (filter) => getIds(await repositories.media.listMedia(filter, FIRST_PAGE));

it("dequeues the files of inserted media", async () => {
  const media = buildMedia({ individualId });
  await repositories.fileDeletions.enqueuePaths([media.fileUri, media.thumbUri, "media/other.jpg"]);

  await repositories.media.insertMedia(media);

  expect(await repositories.fileDeletions.listQueuedPaths()).toEqual(["media/other.jpg"]);
});

it("leaves the file queued when the insert fails", async () => {
  const media = buildMedia({ individualId, incidentId: createId() });
  await repositories.fileDeletions.enqueuePaths([media.fileUri]);

  await expect(repositories.media.insertMedia(media)).rejects.toThrow("FOREIGN KEY");

  expect(await repositories.fileDeletions.listQueuedPaths()).toEqual([media.fileUri]);
});

it("enqueues a file only when its last reference is deleted", async () => {
  const paths = { fileUri: "media/a.jpg", thumbUri: null };
  const first = await insertMedia(repositories, paths);
  const second = await insertMedia(repositories, paths);

  expect(await repositories.media.deleteMedia(first.id)).toEqual([]);
  expect(await repositories.media.deleteMedia(second.id)).toEqual(["media/a.jpg"]);
});

it("treats the deletion queue as a set", async () => {
  await repositories.fileDeletions.enqueuePaths(["a.jpg", "b.jpg", "b.jpg"]);

  await repositories.fileDeletions.dequeuePaths(["a.jpg", "absent.jpg"]);

  expect(await repositories.fileDeletions.listQueuedPaths()).toEqual(["b.jpg"]);
});

it("lists the media of each owner newest first", async () => {
  const incidentId = (await insertIncident(repositories, { individualId })).id;
  const draftId = (await insertDraft(repositories, { individualId })).id;
  const generalMedia = await insertMedia(repositories, { individualId, capturedAt: 2000 });
  const incidentMedia = await insertMedia(repositories, { incidentId, capturedAt: 1000 });
  const draftMedia = await insertMedia(repositories, { draftId });

  expect(await listIds({ individualId })).toEqual([generalMedia.id, incidentMedia.id]);
  expect(await listIds({ individualId, scope: "general" })).toEqual([generalMedia.id]);
  expect(await listIds({ individualId, scope: "incident" })).toEqual([incidentMedia.id]);
  expect(await listIds({ incidentId })).toEqual([incidentMedia.id]);
  expect(await listIds({ draftId })).toEqual([draftMedia.id]);
});
