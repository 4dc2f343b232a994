import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { openRepositories } from "@/database/openRepositories";

import { createSqlDriver } from "../../fakes/sqlDriver";

export const FIRST_PAGE = { offset: 0, limit: 50 };
export const OLDEST_FIRST = { column: "date", direction: "ascending" } as const;
export const YEAR_2026 = { startDate: "2026-01-01", endDate: "2026-12-31" };

export function getIds(records: { id: string }[]) {
  return records.map(({ id }) => id);
}

/** Also exposes the driver, for assertions on rows that no repository reads and for faults. */
export async function openTestDatabase(filePath?: string) {
  const driver = createSqlDriver({ filePath });
  return { driver, repositories: await openRepositories(driver) };
}

/** Gives each test of the calling file a database path in its own temporary directory. */
export function setUpDatabaseFile() {
  const file = { path: "" };
  beforeEach(() => {
    file.path = join(mkdtempSync(join(tmpdir(), "ebbnote-")), "test.db");
  });
  afterEach(() => rmSync(dirname(file.path), { recursive: true }));
  return file;
}

/** Contents of the database file and its write-ahead log. */
export function readDatabaseFiles(filePath: string) {
  const directory = dirname(filePath);
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(directory, entry.name), "latin1"))
    .join("");
}
