import { expect, test } from "@playwright/test";

import { loadReportData } from "@/lib/report/loadReportData";

import { createTestRepositories } from "../fixtures";
import { insertStressRecords, renderReportData } from "../fixtures/report";

const PAPERS = [
  { format: "A4", region: "GB", widthPt: 595, heightPt: 842 },
  { format: "Letter", region: "US", widthPt: 612, heightPt: 792 },
];
const RECORD_COUNTS = [
  { medicationCount: 6, interventionCount: 15 },
  { medicationCount: 6, interventionCount: 0 },
  { medicationCount: 0, interventionCount: 15 },
];
const MARGIN_PT = 40;
// Chromium prints a CSS pixel as 0.75 pt. The larger value is a reserve for WebKit's print scale.
const POINTS_PER_PIXEL = 0.8;

function toPrintablePixels(paperLengthPt: number) {
  return Math.floor((paperLengthPt - 2 * MARGIN_PT) / POINTS_PER_PIXEL);
}

/** The widest letter fills every text, and every factor is a pattern. */
async function renderTallestReport(recordCounts, region: string) {
  const repositories = await createTestRepositories();
  const request = await insertStressRecords(repositories, { ...recordCounts, phrase: "W" });
  const data = await loadReportData(repositories, request);
  const factorComparisons = data.factorComparisons.map((comparison) => ({
    ...comparison,
    state: "pattern",
    direction: "fewer",
  }));
  return renderReportData({ ...data, factorComparisons }, region);
}

for (const { format, region, widthPt, heightPt } of PAPERS) {
  for (const recordCounts of RECORD_COUNTS) {
    const { medicationCount, interventionCount } = recordCounts;

    test(`page one fits ${format} with ${medicationCount} medications and ${interventionCount} interventions`, async ({
      page,
    }) => {
      const viewport = { width: toPrintablePixels(widthPt), height: toPrintablePixels(heightPt) };
      await page.setViewportSize(viewport);
      await page.setContent(await renderTallestReport(recordCounts, region));
      const documentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
      const summaryBox = await page.locator("#summary").boundingBox();
      await page.addStyleTag({ content: "#summary ~ * { display: none; }" });
      const pdf = await page.pdf({ format });

      expect(documentWidth).toBe(viewport.width);
      expect(summaryBox.height).toBeLessThanOrEqual(viewport.height);
      expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
    });
  }
}
