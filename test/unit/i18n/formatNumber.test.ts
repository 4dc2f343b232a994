import fc from "fast-check";

import { formatNumber } from "@/lib/i18n/formatNumber";

it("groups the digits of any integer as Intl does", () => {
  fc.assert(
    fc.property(fc.integer(), (value) => {
      expect(formatNumber(value)).toBe(value.toLocaleString("en-GB"));
    }),
    { seed: 1, examples: [[0], [999], [1000]] },
  );
});
