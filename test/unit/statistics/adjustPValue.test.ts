import { adjustPValue } from "@/lib/statistics/adjustPValue";

it.each([
  ["scales each p-value by the number of remaining tests", [0.5, 0.01, 0.1], [0.5, 0.03, 0.2]],
  ["preserves the order of the p-values", [0.01, 0.011, 0.012], [0.03, 0.03, 0.03]],
  ["adjusts tied p-values equally", [0.01, 0.01, 1], [0.03, 0.03, 1]],
  ["caps the result at 1", [0.6, 0.7, 0.8], [1, 1, 1]],
])("%s", (_, pValues, expectedPValues) => {
  expect(pValues.map((pValue) => adjustPValue(pValue, pValues))).toEqual(expectedPValues);
});
