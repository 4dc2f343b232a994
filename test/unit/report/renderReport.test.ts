import { toDeviceDate } from "@/lib/dates/localDate";
import { listUserTexts } from "@/lib/report/listUserTexts";
import { loadReportData } from "@/lib/report/loadReportData";

import {
  buildMedicationDose,
  createTestRepositories,
  insertCategory,
  insertDailyLog,
  insertIncident,
  insertIndividual,
  insertIntervention,
  insertNote,
} from "../../fixtures";
import { buildReportRequest, insertStressRecords, renderReportData } from "../../fixtures/report";

let repositories;
let individual;
let individualId;

beforeEach(async () => {
  repositories = await createTestRepositories();
  individual = await insertIndividual(repositories, { name: "Maya", birthDate: "2018-06-11" });
  individualId = individual.id;
});

function loadTestReport(overrides = {}) {
  return loadReportData(repositories, buildReportRequest(individual, overrides));
}

async function renderMarkup(overrides = {}) {
  return renderReportData(await loadTestReport(overrides));
}

function extractText(markup: string) {
  return markup.replace(/<style>.*<\/style>|<[^>]*>/gs, " ").replace(/\s+/g, " ");
}

async function renderSummaryText(overrides = {}) {
  return extractText((await renderMarkup(overrides)).split("</section>")[0]);
}

function insertDose(date: string, dose) {
  const medicationDoses = [buildMedicationDose(dose)];
  return insertDailyLog(repositories, { individualId, date, medicationDoses });
}

describe("page one", () => {
  it("states the name, age and period", async () => {
    expect(await renderSummaryText()).toContain(
      "Maya Behaviour report · Born 11 Jun 2018, age 7 1 Jun – 10 Jun 2026",
    );
  });

  it("replaces the daily rate with counts when few days are logged", async () => {
    await insertIncident(repositories, { individualId, date: "2026-06-01", durationMin: 4 });

    expect(await renderSummaryText()).toContain(
      "1 incident 1 day with incidents 4 min typical length 10.0% 1 of 10 days logged",
    );
  });

  it("gives no incident count for a range without logged days", async () => {
    const text = await renderSummaryText();

    expect(text).toContain("Nothing was logged in this period.");
    expect(text).not.toContain("0 incidents");
  });

  it("dates both sides of a dose change", async () => {
    await insertDose("2026-06-01", { dose: "2 mg" });
    await insertDose("2026-06-03", { dose: "2 mg" });
    await insertDose("2026-06-04", { dose: "3 mg" });

    expect(await renderSummaryText()).toContain(
      "Melatonin 2 mg 1 Jun – 3 Jun 2026 · 2 days Melatonin 3 mg 4 Jun 2026 · 1 day",
    );
  });

  it("numbers the interventions of the range by date", async () => {
    await insertIntervention(repositories, { individualId, date: "2026-06-08", label: "Later" });
    await insertIntervention(repositories, { individualId, date: "2026-06-02", label: "Earlier" });
    await insertIntervention(repositories, { individualId, date: "2026-05-31", label: "Outside" });

    expect((await renderSummaryText()).match(/\d (Later|Earlier|Outside)/g)).toEqual([
      "2 Later",
      "1 Earlier",
    ]);
  });

  it("names the sections that hold the rows it omits", async () => {
    const recordCounts = { phrase: "a", medicationCount: 3, interventionCount: 9 };
    const request = await insertStressRecords(repositories, recordCounts);

    const text = await renderSummaryText(request);

    expect(text).toContain("6 more under “All medication”");
    expect(text).toContain("6 earlier, under “Before and after”");
  });
});

describe("incident list", () => {
  beforeEach(async () => {
    await insertIncident(repositories, { individualId, date: "2026-06-10", time: "23:59" });
    await insertIncident(repositories, { individualId, date: "2026-06-01", time: "00:00" });
    await insertIncident(repositories, { individualId, date: "2026-05-31", time: "23:59" });
    await insertIncident(repositories, { date: "2026-06-05" });
  });

  it("holds the individual's incidents of the range, oldest first", async () => {
    expect(extractText(await renderMarkup()).match(/\d+ \w+ 2026 \w+ \d\d:\d\d/g)).toEqual([
      "1 Jun 2026 Mon 00:00",
      "10 Jun 2026 Wed 23:59",
    ]);
  });

  it("is omitted on request", async () => {
    const markup = await renderMarkup({ shouldIncludeIncidents: false, shouldIncludeNotes: true });

    expect(markup).not.toContain("List of incidents");
  });
});

describe("notes", () => {
  function insertGeneralNote(date: string, time: string, body: string) {
    const createdAt = toDeviceDate(date, time).getTime();
    return insertNote(repositories, { individualId, createdAt, body });
  }

  async function insertIncidentNote(incidentOverrides, body: string) {
    const { id } = await insertIncident(repositories, incidentOverrides);
    await insertNote(repositories, { incidentId: id, body });
  }

  beforeEach(async () => {
    await insertIncidentNote({ individualId, date: "2026-06-02" }, "NOTE_INCIDENT");
    await insertIncidentNote({ individualId, date: "2026-05-31" }, "NOTE_EARLIER_INCIDENT");
    await insertIncidentNote({ date: "2026-06-02" }, "NOTE_OTHER_INDIVIDUAL");
    await insertGeneralNote("2026-05-31", "23:59", "NOTE_BEFORE");
    await insertGeneralNote("2026-06-10", "23:59", "NOTE_GENERAL");
    await insertGeneralNote("2026-06-11", "00:00", "NOTE_AFTER");
  });

  it("are absent from the file unless requested", async () => {
    expect(await renderMarkup()).not.toContain("NOTE_");
  });

  it.each([true, false])(
    "of the range appear once when shouldIncludeIncidents is %s",
    async (shouldIncludeIncidents) => {
      const markup = await renderMarkup({ shouldIncludeIncidents, shouldIncludeNotes: true });

      expect(markup.match(/NOTE_\w+/g)).toEqual(["NOTE_INCIDENT", "NOTE_GENERAL"]);
    },
  );

  it("are not truncated", async () => {
    const body = "a".repeat(50_000);
    await insertIncidentNote({ individualId, date: "2026-06-03" }, body);

    expect(await renderMarkup({ shouldIncludeNotes: true })).toContain(body);
  });
});

describe("user text", () => {
  beforeEach(async () => {
    const date = "2026-06-02";
    const category = await insertCategory(repositories, { label: "<img category>" });
    const precipitatorIds = [category.id];
    const incident = await insertIncident(repositories, { individualId, date, precipitatorIds });
    await insertNote(repositories, { incidentId: incident.id, body: "<img note>" });
    await insertDose(date, { name: "<img medication>", dose: "<img dose>" });
    await insertIntervention(repositories, { individualId, date, label: "<img intervention>" });
    await insertIntervention(repositories, {
      individualId,
      date: "2026-05-30",
      label: "<img overlap>",
    });
  });

  it("never becomes markup", async () => {
    const markup = await renderMarkup({
      individual: { ...individual, name: "</title><img name>" },
      shouldIncludeNotes: true,
    });

    expect(markup).not.toContain("<img");
  });

  it("is listed for the name check exactly as far as it is printed", async () => {
    const data = await loadTestReport({ shouldIncludeNotes: true });

    const matches = (await renderReportData(data)).matchAll(/&#60;(img \w+)&#62;/g);
    const printedTexts = new Set([...matches].map(([, text]) => `<${text}>`));

    expect(printedTexts.size).toBe(6);
    expect(new Set(listUserTexts(data))).toEqual(printedTexts);
  });
});
