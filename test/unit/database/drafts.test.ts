import { getIds } from "./support";
import { createTestRepositories, insertDraft, insertIndividual, insertMedia } from "../../fixtures";

let repositories;
let individualId;

beforeEach(async () => {
  repositories = await createTestRepositories();
  individualId = (await insertIndividual(repositories)).id;
});

it("stores form values unchanged", async () => {
  const values = {
    severity: 4,
    note: "NUL \0 and lone \uD83D",
    behaviourIds: [],
    locationId: null,
  };

  const { id } = await insertDraft(repositories, { values });

  expect((await repositories.drafts.getDraft(id)).values).toEqual(values);
});

it("lists the individual's drafts newest first", async () => {
  const older = await insertDraft(repositories, { individualId });
  const newer = await insertDraft(repositories, { individualId });
  await insertDraft(repositories);

  expect(getIds(await repositories.drafts.listDrafts(individualId))).toEqual([newer.id, older.id]);
});

it("moves its media when a draft changes individual", async () => {
  const draft = await insertDraft(repositories);
  const { id } = await insertMedia(repositories, { draftId: draft.id });

  await repositories.drafts.saveDraft({ ...draft, individualId });

  expect(await repositories.media.getMedia(id)).toMatchObject({ individualId });
});

it("enqueues the files of a deleted draft", async () => {
  const draft = await insertDraft(repositories);
  await insertMedia(repositories, { draftId: draft.id, fileUri: "media/a.jpg", thumbUri: null });

  expect(await repositories.drafts.deleteDraft(draft.id)).toEqual(["media/a.jpg"]);
});
