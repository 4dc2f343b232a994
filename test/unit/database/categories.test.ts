import { getIds } from "./support";
import {
  createTestRepositories,
  findCategory,
  insertCategory,
  insertIncident,
} from "../../fixtures";

let repositories;

beforeEach(async () => {
  repositories = await createTestRepositories();
});

const addLocation = (label) =>
  repositories.categories.addCategory({ kind: "location", label, icon: "coffee" });

async function listLocations() {
  const categories = await repositories.categories.listCategories();
  return categories.filter(({ kind }) => kind === "location");
}

it("adds a category at the end of its kind", async () => {
  const category = await addLocation("Café");

  expect((await listLocations()).at(-1)).toEqual(category);
});

it.each([" CAFÉ ", "cafe\u0301"])("rejects %j as a duplicate of Café", async (label) => {
  await addLocation("Café");

  await expect(addLocation(label)).rejects.toMatchObject({ code: "duplicateLabel" });
});

it("accepts a label that another kind has", async () => {
  expect(await addLocation("Quiet place")).toMatchObject({ kind: "location" });
});

it("restores an archived category when its label is added", async () => {
  const { id } = await addLocation("Café");
  await repositories.categories.setArchived(id, true);

  expect(await addLocation("café")).toMatchObject({ id, archived: false });
});

it("rejects a rename to the label of another category", async () => {
  const { id } = await addLocation("Café");

  await expect(
    repositories.categories.updateCategory(id, { label: "home", icon: "coffee" }),
  ).rejects.toMatchObject({ code: "duplicateLabel" });
});

it("saves a rename that changes only the case as a revision", async () => {
  const { id, icon } = await findCategory(repositories, "Home");

  await repositories.categories.updateCategory(id, { label: "HOME", icon });

  expect(await repositories.categories.getCategory(id)).toMatchObject({
    label: "HOME",
    revisionIds: [expect.any(String)],
  });
});

it("sorts categories that a reorder omits after the listed ones", async () => {
  const [first, second, third, ...otherIds] = getIds(await listLocations());

  await repositories.categories.reorderCategories("location", [third, first]);

  expect(getIds(await listLocations())).toEqual([third, first, second, ...otherIds]);
});

it("appends no revision ID on reorder", async () => {
  await repositories.categories.reorderCategories(
    "location",
    getIds(await listLocations()).reverse(),
  );

  expect((await listLocations()).flatMap(({ revisionIds }) => revisionIds)).toEqual([]);
});

it("deletes a category that no incident references", async () => {
  const { id } = await addLocation("Café");

  expect(await repositories.categories.removeCategory(id)).toBe("deleted");
  expect(await repositories.categories.getCategory(id)).toBeNull();
});

it.each([
  ["location", (id) => ({ locationId: id })],
  ["resolution", (id) => ({ resolutionId: id })],
  ["mitigator", (id) => ({ mitigatorIds: [id] })],
])("archives a %s that an incident references", async (kind, buildReference) => {
  const { id } = await insertCategory(repositories, { kind });
  await insertIncident(repositories, buildReference(id));

  expect(await repositories.categories.removeCategory(id)).toBe("archived");
  expect(await repositories.categories.getCategory(id)).toMatchObject({ archived: true });
});
