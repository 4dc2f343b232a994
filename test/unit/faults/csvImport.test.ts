import { INCIDENT_HEADERS } from "@/lib/csv/exportFormat";
import { commitImport, undoImport } from "@/lib/csv/import/commitImport";

import { expectAtomic } from "./expectAtomic";
import { insertStoredMedia } from "../../fixtures/mediaFiles";
import { importText, planText } from "../csv/support";

/** Creates an individual, a category, an incident, a note and a daily log with a dose. */
const CSV_TEXT = `${INCIDENT_HEADERS}\nMaya,2026-06-03,15:20,5,3,Library,Crying,,,,,high,,Iron,Tired`;

it("imports a file atomically", () =>
  expectAtomic(async (device) => {
    const plan = await planText(device, CSV_TEXT);
    return () => commitImport(device, plan);
  }));

it("undoes an import atomically", () =>
  expectAtomic(async (device) => {
    const records = await importText(device, CSV_TEXT);
    await insertStoredMedia(device, { incidentId: records.incidents[0].id });
    return () => undoImport(device, records);
  }));
