import {
  changeStart,
  createStartFromInstant,
  createStartFromWallClock,
  getStartDate,
  getStartTime,
} from "@/lib/dates/incidentStart";

import { setTimeZone } from "../../support/timeZone";

it("keeps the local date and time after the device changes time zone", () => {
  setTimeZone("America/New_York");
  const start = createStartFromWallClock("2026-07-10", "21:30");

  setTimeZone("Europe/London");

  expect([getStartDate(start), getStartTime(start)]).toEqual(["2026-07-10", "21:30"]);
});

it("keeps the stored offset when the time is edited in another time zone", () => {
  setTimeZone("America/New_York");
  const start = createStartFromWallClock("2026-07-10", "21:30");

  setTimeZone("Europe/London");

  expect(changeStart(start, "2026-07-10", "21:45")).toMatchObject({
    startAt: Date.parse("2026-07-10T21:45-04:00"),
    utcOffsetMin: -240,
  });
});

it("uses the local date when the UTC date is the previous day", () => {
  setTimeZone("Australia/Sydney");

  const start = createStartFromInstant(Date.parse("2026-06-02T21:30Z"));

  expect(getStartDate(start)).toBe("2026-06-03");
});

it("distinguishes the two occurrences of a repeated DST hour", () => {
  setTimeZone("America/Chicago");

  const starts = ["2026-11-01T06:50Z", "2026-11-01T07:10Z"].map((instant) =>
    createStartFromInstant(Date.parse(instant)),
  );

  expect(starts.map(getStartTime)).toEqual(["01:50", "01:10"]);
});

it("stays in the second occurrence of a repeated DST hour when edited", () => {
  setTimeZone("America/Chicago");
  const start = createStartFromInstant(Date.parse("2026-11-01T07:10Z"));

  expect(changeStart(start, "2026-11-01", "01:15").startAt).toBe(Date.parse("2026-11-01T07:15Z"));
});

it("applies the offset of the new date when an edit crosses a DST transition", () => {
  const start = createStartFromWallClock("2026-03-30", "10:00");

  expect(changeStart(start, "2026-03-28", "10:00")).toMatchObject({ utcOffsetMin: 0 });
});

it("returns no time for a start whose time is unknown", () => {
  expect(getStartTime(createStartFromWallClock("2026-06-03", null))).toBeNull();
});
