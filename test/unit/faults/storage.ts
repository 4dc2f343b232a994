import { openRepositories } from "@/database/openRepositories";
import * as idModule from "@/lib/createId";
import { openServices } from "@/lib/openServices";

import { createFakeAdapters } from "../../fakes/adapters";
import { createSqlDriver } from "../../fakes/sqlDriver";

/** An empty database and file system. Resets the clock and IDs, so equal calls write equal rows. */
export function createStorage() {
  let idCount = 0;
  jest
    .spyOn(idModule, "createId")
    .mockImplementation(() => `00000000-0000-7000-8000-${String(idCount++).padStart(12, "0")}`);
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2026-06-10T14:20:00Z"));
  return { sqlDriver: createSqlDriver(), adapters: createFakeAdapters() };
}

export function restartServices({ sqlDriver, adapters }): Promise<unknown> {
  return openServices({ adapters, openRepositories: () => openRepositories(sqlDriver) });
}
