import { parseColumn, parseRecords, parseRow, parseText } from "./support";

describe("severity", () => {
  it.each([
    [
      ["Mild", "moderate", "INTENSE", "Unsafe", "Crisis"],
      [1, 2, 3, 4, 5],
    ],
    [
      ["3.0", "5"],
      [3, 5],
    ],
    [
      ["3 - Intense", "Mild (1)"],
      [3, 1],
    ],
    [
      ["2/5", "3 out of 5"],
      [2, 3],
    ],
  ])("reads %j on Ebbnote's scale", (cells, severities) => {
    expect(parseColumn("Severity", cells).rows.map(({ severity }) => severity)).toEqual(severities);
  });

  it.each([
    [
      ["1", "2", "3"],
      [null, null, null],
    ],
    [["3/3"], [null]],
    [
      ["2", "5", "9"],
      [1, 3, 5],
    ],
    [
      ["Low", "Medium", "High"],
      [1, 2, 3],
    ],
    [
      ["Mild", "Moderate", "Severe"],
      [1, 2, 4],
    ],
    [
      ["Green", "Red"],
      [null, null],
    ],
  ])("asks how the scale %j maps", (cells, suggestions) => {
    expect(parseColumn("Severity", cells)).toMatchObject({
      rows: [],
      questions: [
        { kind: "severityScale", values: suggestions.map((suggestion) => ({ suggestion })) },
      ],
    });
  });

  it.each(["Intensity (1-10)", "Intensity (1=low, 10=high)", "Severity (1 = worst, 5 = mildest)"])(
    "asks when the header %j declares another scale",
    (header) => {
      expect(parseText(`Date,"${header}"\n2026-06-03,5`).questions).toMatchObject([
        { kind: "severityScale" },
      ]);
    },
  );

  it("applies the answered scale", () => {
    expect(parseRow({ Severity: "3.0" }, { severityScale: new Map([["3", 5]]) }).severity).toBe(5);
  });

  it("asks once about a missing severity column", () => {
    expect(parseText("Date,Behaviour\n2026-06-03,Crying\n2026-06-04,Crying")).toMatchObject({
      rows: [],
      errors: [],
      questions: [{ kind: "defaultSeverity", rowCount: 2 }],
    });
  });

  it("applies the answered severity only to rows without one", () => {
    expect(parseColumn("Severity", ["Crisis", ""], { defaultSeverity: 2 }).rows).toMatchObject([
      { severity: 5 },
      { severity: 2 },
    ]);
  });

  it.each([
    ["", "missingSeverity"],
    ["constructor", "unknownSeverity"],
  ])("lists a row with the severity %j", (value, reason) => {
    expect(parseColumn("Severity", ["Mild", value]).errors).toEqual([
      { lineNumber: 3, reason, value },
    ]);
  });
});

describe("a dated row", () => {
  const parseDatedRow = (record) =>
    parseRecords([{ Severity: "", ...record }], { defaultSeverity: 2 });

  it.each([
    { Behaviour: "" },
    { Behaviour: "No incidents" },
    { Behaviour: "No incidents", Notes: "Great day" },
    { Behaviour: "None", Time: "09:00", Setting: "Classroom" },
    { Behaviour: "", Day: "Wednesday", Staff: "Ms Roy" },
    { Behaviour: "", "Behaviour: Biting": "FALSE" },
  ])("with %j is not an incident", (record) => {
    expect(parseDatedRow(record).errors).toMatchObject([{ reason: "noDetails" }]);
  });

  it.each([
    { Behaviour: "", Notes: "Threw a chair" },
    { Behaviour: "", Time: "09:00" },
    { Behaviour: "None", Severity: "Mild" },
    { Behaviour: "Crying", "Other behaviour": "None" },
  ])("with %j is an incident", (record) => {
    expect(parseDatedRow(record).rows).toHaveLength(1);
  });
});

describe("labels", () => {
  it.each([
    ["Crying; Shouting", ["Crying", "Shouting"]],
    ["Crying,Spitting", ["Crying", "Spitting"]],
    ["- Crying\n- Shouting", ["Crying", "Shouting"]],
    ["Hitting, kicking or biting", ["Hitting, kicking or biting"]],
    [
      "Crying, hitting, kicking or biting, Going quiet or still",
      ["Crying", "hitting, kicking or biting", "Going quiet or still"],
    ],
    ["Aggression (hit, kick), Crying", ["Aggression (hit, kick)", "Crying"]],
    ["N/A", []],
  ])("reads the behaviours %j", (cell, behaviourLabels) => {
    expect(parseRow({ Behaviour: cell })).toMatchObject({ behaviourLabels, note: "" });
  });

  it("keeps the commas of the user's own label", () => {
    const categories = [{ kind: "precipitator", label: "Bath, teeth or hair" }];

    expect(parseRow({ Trigger: "Bath, teeth or hair" }, { categories }).precipitatorLabels).toEqual(
      ["Bath, teeth or hair"],
    );
  });

  it.each(["a".repeat(41), "Stood up, threw his chair at the wall, ran out"])(
    "puts the free text %j into the note",
    (cell) => {
      expect(parseRow({ Behaviour: cell })).toMatchObject({
        behaviourLabels: [],
        note: `Behaviour: ${cell}`,
      });
    },
  );

  it("puts a second location into the note", () => {
    expect(parseRow({ Place: "Home; Garden" })).toMatchObject({
      locationLabels: ["Home"],
      note: "Place: Garden",
    });
  });

  it("reads ticked checklist columns as labels", () => {
    const row = parseRow({
      Behaviour: "",
      "Behaviour: Spitting": "x",
      "Behaviour: Biting": "FALSE",
    });

    expect(row.behaviourLabels).toEqual(["Spitting"]);
  });
});

describe("notes", () => {
  it("appends unmapped columns with their headers", () => {
    expect(parseRow({ Comments: "Calm after", Staff: "Ms Roy", Weather: "" }).note).toBe(
      "Calm after\nStaff: Ms Roy",
    );
  });

  it.each([
    ["'- refused lunch", "- refused lunch"],
    ["'No' he said", "'No' he said"],
  ])("removes only a formula guard from %j", (cell, note) => {
    expect(parseRow({ Notes: cell }).note).toBe(note);
  });

  it("lists a row whose note exceeds the limit", () => {
    expect(parseColumn("Notes", ["a".repeat(50_001)]).errors).toMatchObject([
      { reason: "noteTooLong" },
    ]);
  });
});
