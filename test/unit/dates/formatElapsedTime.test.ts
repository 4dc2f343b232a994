import { formatElapsedTime } from "@/lib/dates/formatElapsedTime";

it.each([
  [7, "0:07"],
  [600, "10:00"],
  [3909, "1:05:09"],
])("formats %d seconds as %s", (durationSec, expected) => {
  expect(formatElapsedTime(durationSec)).toBe(expected);
});
