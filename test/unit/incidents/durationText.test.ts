import { durationTextSchema } from "@/lib/validation/incident";

it.each([
  ["", null],
  ["0", 0],
  [" 12 ", 12],
  ["600", 600],
])("parses %j as %j", (text, expectedDurationMin) => {
  expect(durationTextSchema.parse(text)).toBe(expectedDurationMin);
});

it.each(["601", "-1", "1.5", "1,5", "1e2", "ten"])("rejects %j", (text) => {
  expect(durationTextSchema.safeParse(text).error.issues[0].message).toBe(
    "validation.durationInvalid",
  );
});
