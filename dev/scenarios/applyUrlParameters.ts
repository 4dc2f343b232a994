import { openRepositories } from "@/database/openRepositories";
import { DATABASE_NAME, openSqlDriver } from "@/device/sqlite";
import { deleteDatabaseAsync } from "expo-sqlite";

import { generateLargeRecords } from "./generateLargeRecords";
import { generateSampleRecords } from "./generateSampleRecords";
import { writeMediaFiles } from "./writeMediaFiles";
import { INITIAL_DEVICE_STATE, updateDeviceState } from "../simulator/deviceState";
import { parsePreviewOptions, type Scenario } from "../simulator/previewOptions";
import { showStartupStatus } from "../startup/startupStatus";
import { deleteAllVolumes } from "../storage/blobStore";

const DEFAULT_INCIDENT_COUNT = 10_000;
const PHOTO_WIDTHS_PX = { sample: 900, large: 96 };
// File access is slow in a browser. These last only as long as the loading connection.
const BULK_WRITE_PRAGMAS = "PRAGMA journal_mode = MEMORY; PRAGMA cache_size = -500000";

async function resetDevice(): Promise<void> {
  localStorage.clear();
  updateDeviceState(INITIAL_DEVICE_STATE);
  await Promise.all([deleteAllVolumes(), deleteDatabaseAsync(DATABASE_NAME)]);
}

function showProgress(fraction: number): void {
  showStartupStatus(`Loading sample data… ${Math.round(fraction * 100)}%`);
}

async function loadScenario(scenario: Scenario, incidentCount: number): Promise<void> {
  await resetDevice();
  // An empty database is migrated here too, so that the app can start with isDiskFull set.
  const driver = await openSqlDriver();
  const repositories = await openRepositories(driver);
  if (scenario !== "empty") {
    showStartupStatus("Loading sample data…");
    await driver.executeScript(BULK_WRITE_PRAGMAS);
    const categories = await repositories.categories.listCategories();
    const records =
      scenario === "sample"
        ? generateSampleRecords(categories, Date.now())
        : generateLargeRecords(categories, Date.now(), incidentCount);
    const media = await writeMediaFiles(records.media, PHOTO_WIDTHS_PX[scenario]);
    await repositories.records.writeRecords({ ...records, media }, { onProgress: showProgress });
  }
  await driver.closeConnection();
}

/** Removes the parameters from the URL afterwards, so that a reload keeps the user's changes. */
export async function applyUrlParameters(): Promise<void> {
  const { scenario, incidentCount, ...switches } = parsePreviewOptions(location.search);
  if (scenario) {
    await loadScenario(scenario, incidentCount ?? DEFAULT_INCIDENT_COUNT);
  }
  updateDeviceState(switches);
  history.replaceState(null, "", location.pathname);
}
