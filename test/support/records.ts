import { createFakeDevice, type FakeDevice } from "../fakes/device";
import { findCategory, insertIndividual } from "../fixtures";
import { FIRST_PAGE, OLDEST_FIRST } from "../unit/database/support";

/** A device that tracks one individual, named Maya by default. */
export async function createDeviceWithIndividual(overrides = {}) {
  const device = await createFakeDevice();
  const { id } = await insertIndividual(device.repositories, { name: "Maya", ...overrides });
  return { ...device, individualId: id };
}

export async function getCategoryId({ repositories }: FakeDevice, label: string) {
  return (await findCategory(repositories, label)).id;
}

/** The incidents of every individual, oldest first. */
export function listIncidents({ repositories }: FakeDevice) {
  return repositories.incidents.listIncidents({}, OLDEST_FIRST, FIRST_PAGE);
}
