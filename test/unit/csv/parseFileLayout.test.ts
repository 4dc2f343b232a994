import { DAY_HEADERS } from "@/lib/csv/exportFormat";
import { assignField, detectFields } from "@/lib/csv/import/detectFields";
import { parseIncidentCsv } from "@/lib/csv/parseIncidentCsv";

import { parseText } from "./support";

const HEADER = "Date,Time,Severity,Behaviour";
const ROW = "2026-06-03,15:20,Intense,Crying";
const CLEAN = `${HEADER}\n${ROW}\n`;

describe("file layout", () => {
  it.each([
    ["commas", CLEAN],
    ["semicolons", CLEAN.replaceAll(",", ";")],
    ["tabs", CLEAN.replaceAll(",", "\t")],
    ["a sep= line", `sep=;\n${CLEAN.replaceAll(",", ";")}`],
    ["a byte-order mark", `\uFEFF${CLEAN}`],
    ["CRLF", CLEAN.replaceAll("\n", "\r\n")],
    ["CR", CLEAN.replaceAll("\n", "\r")],
    ["title rows", `Behaviour log; term 3\nStudent:,Maya,Date:,2026-06-01\n\n${CLEAN}`],
    ["empty rows", `\n${HEADER}\n,,,\n\n${ROW}\n , , , \n`],
    ["empty columns", `,${HEADER},,\n,${ROW},,`],
    ["padded cells", CLEAN.replaceAll(",", "  ,  ")],
    ["padded quoted cells", `${HEADER}\n "2026-06-03", "15:20" , "Intense", "Crying" `],
    ["non-breaking spaces", CLEAN.replaceAll(",", "\u00A0,\u00A0")],
    ["a repeated header", `${CLEAN}${HEADER}`],
    ["a totals row", `${CLEAN}Total,,3,1`],
  ])("reads a file with %s", (_, text) => {
    expect(parseText(text)).toMatchObject({
      rows: [
        {
          localDate: "2026-06-03",
          localTime: "15:20",
          severity: 3,
          behaviourLabels: ["Crying"],
          note: "",
        },
      ],
      errors: [],
      questions: [],
    });
  });

  it("follows a header that is repeated in another order", () => {
    const { rows } = parseText(
      `${CLEAN}Date,Behaviour,Severity,Time\n2026-06-04,Biting,Mild,09:00`,
    );

    expect(rows[1]).toMatchObject({ localTime: "09:00", behaviourLabels: ["Biting"] });
  });

  it("keeps a quoted line break in a note", () => {
    expect(parseText(`${HEADER},Notes\n${ROW},"One\r\ntwo"`).rows).toMatchObject([
      { note: "One\ntwo" },
    ]);
  });

  it("numbers lines as a text editor does", () => {
    const { errors } = parseText(`Title\n\n${HEADER},Notes\n${ROW},"One\ntwo"\nsoon,,Mild,,`);

    expect(errors).toEqual([{ lineNumber: 6, reason: "invalidDate", value: "soon" }]);
  });

  it("reads the rows after an unclosed quote", () => {
    expect(parseText(`${HEADER},Notes\n${ROW},"Unclosed\n${ROW},"a, b"\n${ROW},`)).toMatchObject({
      rows: [{ lineNumber: 3 }, { lineNumber: 4 }],
      errors: [{ lineNumber: 2, reason: "unbalancedQuote" }],
    });
  });

  it("lists a row with more cells than headers", () => {
    expect(parseText(`${HEADER}\n${ROW},Shouting`).errors).toEqual([
      { lineNumber: 2, reason: "extraCells", value: "Shouting" },
    ]);
  });

  it("reads a file without a header through the given fields", () => {
    const { rows } = parseText(ROW, { fields: ["date", "time", "severity", "ignored"] });

    expect(rows).toMatchObject([{ lineNumber: 1, localTime: "15:20", severity: 3, note: "" }]);
  });

  it("reads a long semicolon file in which every cell is quoted", () => {
    const { rows } = parseText(`"Date";"Severity"\n${'"2026-06-03";"5"\n'.repeat(2000)}`);

    expect(rows).toHaveLength(2000);
  });

  it("reads multi-line rows across parse windows", () => {
    const { rows } = parseText(`${HEADER},Notes\n${`${ROW},"One,\ntwo"\n`.repeat(12_000)}`);

    expect(rows.filter(({ note }) => note === "One,\ntwo")).toHaveLength(12_000);
    expect(rows.at(-1).lineNumber).toBe(24_000);
  });
});

describe("file refusal", () => {
  it.each([
    ["Windows-1252", () => Buffer.from(`${HEADER}\n${ROW} in the café`, "latin1"), "notUtf8"],
    ["UTF-16", () => Buffer.from(`\uFEFF${CLEAN}`, "utf16le"), "notUtf8"],
    ["UTF-16 without a byte-order mark", () => Buffer.from(CLEAN, "utf16le"), "notUtf8"],
    ["an .xlsx file", () => Buffer.from("PK\x03\x04\x14\x00"), "workbook"],
    ["an .xls file", () => Buffer.from("d0cf11e0a1b11ae1", "hex"), "workbook"],
    ["an empty file", () => Buffer.alloc(0), "noRows"],
    ["a header alone", () => Buffer.from(HEADER), "noRows"],
    ["a table without dates", () => Buffer.from("Name,Notes\nMaya,Calm"), "noDateColumn"],
    ["the per-day export", () => Buffer.from(`${DAY_HEADERS}\nMaya,2026-06-03,no`), "dayExport"],
    ["a line of a million characters", () => Buffer.alloc(1_000_000, "a"), "malformed"],
    ["more than 30 MB", () => Buffer.alloc(30_000_001), "fileTooLarge"],
    [
      "more than 100,000 rows",
      () => Buffer.from(`Date\n${"2026-06-03\n".repeat(100_001)}`),
      "tooManyRows",
    ],
  ])("refuses %s", (_, createBytes, reason) => {
    expect(parseIncidentCsv(createBytes(), { region: "GB" })).toMatchObject({
      rows: [],
      errors: [{ reason }],
    });
  });
});

describe("column mapping", () => {
  it.each(
    Object.entries({
      individual: ["Student", "CLIENT", "Child", "Child’s name", "student_name"],
      date: ["Date", "Date and Time", "Date/Time", "Timestamp", "IncidentDate"],
      time: ["Time", "Start time", "Time of behaviour"],
      precipitator: ["Antecedent", "Antecedant", "Triggers", "A", "Antecedent (note the place)"],
      behaviour: ["Behavior", "behaviours", "B (Behavior)"],
      response: ["Consequence", "Response", "What happened after?"],
      location: ["Setting", "Place"],
      severity: ["Intensity", "Severity", "Behaviour intensity (1-3)"],
      duration: ["Duration", "Duration (mins)"],
      note: [
        "Notes",
        "Comments",
        "Staff name",
        "Date of birth",
        "Function of behaviour",
        "Medications",
      ],
    }).flatMap(([field, headers]) => headers.map((header) => [header, field])),
  )("maps %j to %s", (header, field) => {
    expect(detectFields([header], false)).toEqual([field]);
  });

  it.each([
    ["Date of incident", "Timestamp", "date"],
    ["Date of incident", "Date logged", "date"],
    ["Student name", "Name", "individual"],
    ["Time", "Bed time", "time"],
    ["Time of incident", "Number of times", "time"],
    ["Duration (in minutes)", "Session length", "duration"],
    ["Behaviour", "Replacement behaviour", "behaviour"],
  ])("prefers %j to an earlier %j", (header, earlierHeader, field) => {
    expect(detectFields([earlierHeader, header], false)).toEqual(["note", field]);
  });

  it("moves the previous date column into the note when another is assigned", () => {
    expect(assignField(["date", "ignored"], 1, "date")).toEqual(["note", "date"]);
  });
});
