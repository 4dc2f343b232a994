import { parseColumn, parseRecords, parseRow } from "./support";

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2026-12-01T12:00:00Z") });
});

describe("dates", () => {
  it.each([
    "2026-06-03",
    "2026/6/3",
    "20260603",
    "3 Jun 2026",
    "03-Jun-26",
    "3rd of June, 2026",
    "June 3, 2026",
    "Jun. 3rd '26",
    "Wednesday, 3 June 2026",
    "2026-06-03 (Wed)",
    "3\u00A0Jun\u00A02026",
    "46176",
    "2026-06-03 00:00:00",
  ])("reads %j as a date with an unknown time", (cell) => {
    expect(parseRow({ Date: cell })).toMatchObject({
      localDate: "2026-06-03",
      localTime: null,
      note: "",
    });
  });

  it.each([
    "2026-06-03 15:20",
    "2026-06-03T15:20:59-04:00",
    "2026-06-03T14:20:00.000Z",
    "2026/06/03 3:20:11 PM GMT+1",
    "2026/06/03 3:20:11 pm EST",
    "June 3, 2026 at 3:20\u202FPM",
    "15:20 3 Jun 2026",
    "46176.638889",
  ])("reads %j as a date and time", (cell) => {
    expect(parseRow({ Date: cell })).toMatchObject({ localDate: "2026-06-03", localTime: "15:20" });
  });

  it.each([
    ["day first", ["03/06/2026", "25/06/2026"], "US"],
    ["month first", ["6/3/2026", "6/25/2026"], "GB"],
    ["day first with two-digit years", ["3.6.26", "25.6.26"], "GB"],
  ])("decides %s from the whole column", (_, cells, region) => {
    expect(parseColumn("Date", cells, { region }).rows).toMatchObject([
      { localDate: "2026-06-03" },
      { localDate: "2026-06-25" },
    ]);
  });

  it.each([
    ["GB", "dayFirst"],
    ["US", "monthFirst"],
    ["ZA", "dayFirst"],
  ])("asks when every date fits both orders, suggesting for %s %s", (region, suggestion) => {
    expect(parseColumn("Date", ["03/06/2026"], { region })).toMatchObject({
      rows: [],
      questions: [{ kind: "dateOrder", suggestion }],
    });
  });

  it("asks when the column mixes both orders", () => {
    expect(parseColumn("Date", ["25/06/2026", "06/26/2026"]).questions).toMatchObject([
      { kind: "dateOrder" },
    ]);
  });

  it("does not ask when both orders give the same dates", () => {
    expect(parseRow({ Date: "06/06/2026" }).localDate).toBe("2026-06-06");
  });

  it("does not ask because of a date that exists in no order", () => {
    expect(parseColumn("Date", ["25/06/2026", "31/06/2026"]).rows).toHaveLength(1);
  });

  it("applies the answered order", () => {
    expect(parseRow({ Date: "03/06/2026" }, { dateOrder: "monthFirst" }).localDate).toBe(
      "2026-03-06",
    );
  });
});

describe("times", () => {
  it.each([
    ["3:20 pm", "15:20"],
    ["3.20 P.M.", "15:20"],
    ["15.20", "15:20"],
    ["15:20:45", "15:20"],
    ["1520", "15:20"],
    ["15h20", "15:20"],
    ["3pm", "15:00"],
    ["9:05", "09:05"],
    ["03:20", "03:20"],
    ["12:10 am", "00:10"],
    ["12:10 pm", "12:10"],
    ["noon", "12:00"],
    ["0.638889", "15:20"],
    ["30/12/1899 15:20:00", "15:20"],
    ["", null],
    ["n/a", null],
  ])("reads %j as %s", (cell, localTime) => {
    expect(parseRow({ Time: cell })).toMatchObject({ localTime, note: "" });
  });

  it("keeps a described time in the note", () => {
    expect(parseRow({ Time: "After lunch" })).toMatchObject({
      localTime: null,
      note: "Time: After lunch",
    });
  });

  it("asks whether an early hour without am or pm is in the afternoon", () => {
    expect(parseColumn("Time", ["9:30", "2:15"]).questions).toMatchObject([
      { kind: "dayPeriod", example: "2:15" },
    ]);
  });

  it("moves only early hours to the afternoon", () => {
    expect(parseColumn("Time", ["9:30", "2:15"], { dayPeriod: "pm" }).rows).toMatchObject([
      { localTime: "09:30" },
      { localTime: "14:15" },
    ]);
  });

  it("reads an early hour as written in a 24-hour column", () => {
    expect(parseColumn("Time", ["2:15", "14:15"]).rows[0].localTime).toBe("02:15");
  });

  it.each([
    [{ Time: "3:20-3:35 pm" }, "15:20"],
    [{ Time: "11:50 to 12:05pm" }, "11:50"],
    [{ Time: "12:50", "End time": "1:05" }, "12:50"],
    [{ Time: "23:50", "End time": "00:05" }, "23:50"],
  ])("derives the duration from %j", (record, localTime) => {
    expect(parseRow(record)).toMatchObject({ localTime, durationMin: 15, note: "" });
  });

  it("applies a separate am or pm column to the time", () => {
    expect(parseRow({ Time: "7:30", "AM/PM": "PM" })).toMatchObject({
      localTime: "19:30",
      note: "",
    });
  });
});

describe("durations", () => {
  it.each([
    ["12", 12],
    ["12.0", 12],
    ["1.2E+01", 12],
    ["１２", 12],
    ["12 min", 12],
    ["12 mins.", 12],
    ["about 12 minutes", 12],
    ["1 h 5 min", 65],
    ["1 hour and 5 minutes", 65],
    ["1h05", 65],
    ["1,5 hours", 90],
    ["1:05:00", 65],
    ["2:40 min", 3],
    ["30 sec", 0],
    ["<1", 0],
    ["600", 600],
    ["", null],
    ["-", null],
    ["#DIV/0!", null],
  ])("reads %j as %s", (cell, durationMin) => {
    expect(parseRow({ Duration: cell })).toMatchObject({ durationMin, note: "" });
  });

  it.each([
    ["Duration (seconds)", "120", 2],
    ["Duration (hrs)", "1.5", 90],
    ["Duration (h:mm)", "1:05", 65],
    ["Duration (mm:ss)", "1:05", 1],
  ])("takes the unit from the header %j", (header, cell, durationMin) => {
    expect(parseRow({ [header]: cell }).durationMin).toBe(durationMin);
  });

  it("asks what 1:05 means", () => {
    expect(parseColumn("Duration", ["1:05"])).toMatchObject({
      rows: [],
      questions: [{ kind: "durationFormat" }],
    });
  });

  it.each([
    ["hoursMinutes", 65],
    ["minutesSeconds", 1],
  ])("applies the answered format %s", (durationFormat, durationMin) => {
    expect(parseRow({ Duration: "1:05" }, { durationFormat }).durationMin).toBe(durationMin);
  });

  it.each(["5-10 min", "5 10", "All morning"])("keeps %j in the note", (cell) => {
    expect(parseRow({ Duration: cell })).toMatchObject({
      durationMin: null,
      note: `Duration: ${cell}`,
      hasOverflowText: true,
    });
  });

  it("does not read hours from a minutes-and-seconds value that a spreadsheet reformatted", () => {
    expect(parseRow({ "Duration (mm:ss)": "05:30:00" })).toMatchObject({
      durationMin: null,
      note: "Duration (mm:ss): 05:30:00",
    });
  });
});

it.each([
  [{ Date: "" }, "missingDate"],
  [{ Date: "3 June" }, "missingYear"],
  [{ Date: "3 Jun 15:20" }, "missingYear"],
  [{ Date: "June 2026" }, "invalidDate"],
  [{ Date: "2026-02-30" }, "invalidDate"],
  [{ Date: "31/06/26" }, "invalidDate"],
  [{ Date: "2026-12-01", Time: "12:06" }, "futureStart"],
  [{ Time: "25:00" }, "invalidTime"],
  [{ Time: "15.2" }, "invalidTime"],
  [{ Duration: "601" }, "durationOutOfRange"],
  [{ Duration: "-5" }, "durationOutOfRange"],
])("lists the row %j as %s", (record, reason) => {
  expect(parseRecords([record])).toMatchObject({ rows: [], errors: [{ lineNumber: 2, reason }] });
});
