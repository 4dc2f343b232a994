import { openRepositories } from "@/database/openRepositories";

import { createFakeAdapters } from "./adapters";
import { createSqlDriver } from "./sqlDriver";

/** Fake adapters and a real in-memory database. It can be passed wherever `Services` is expected. */
export async function createFakeDevice() {
  const sqlDriver = createSqlDriver();
  return {
    adapters: createFakeAdapters(),
    repositories: await openRepositories(sqlDriver),
    sqlDriver,
  };
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;

/** Name and text of the file most recently passed to the share sheet. */
export function getSharedFile({ adapters: { sharing, fileSystem } }: FakeDevice) {
  const [uri] = sharing.shareFile.mock.lastCall;
  return { name: uri.split("/").pop(), text: fileSystem.readFile(uri).toString() };
}
