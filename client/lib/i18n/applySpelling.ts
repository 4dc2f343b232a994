import type { Spelling } from "@/types/settings";

const IZE_STEMS = {
  customis: "customiz",
  organis: "organiz",
  recognis: "recogniz",
  summaris: "summariz",
};

/** Lower-case British word stems and their replacements. Source strings use British spelling. */
const STEM_REPLACEMENTS: Record<Exclude<Spelling, "en-GB">, Record<string, string>> = {
  "en-CA": IZE_STEMS,
  "en-US": {
    ...IZE_STEMS,
    behaviour: "behavior",
    cancelled: "canceled",
    cancelling: "canceling",
    centre: "center",
    colour: "color",
    favour: "favor",
    grey: "gray",
    judgement: "judgment",
    labelled: "labeled",
    paediatric: "pediatric",
    travelling: "traveling",
  },
};

/** Returns `resources` with every string value respelled. Keys and placeholders are unchanged. */
export function applySpelling<Resources>(resources: Resources, spelling: Spelling): Resources {
  if (spelling === "en-GB") {
    return resources;
  }
  const replacements = STEM_REPLACEMENTS[spelling];
  const placeholderOrStem = new RegExp(
    `\\{\\{.*?\\}\\}|${Object.keys(replacements).join("|")}`,
    "gi",
  );
  const replaceStem = (match: string): string => {
    const replacement = replacements[match.toLowerCase()];
    // A stem and its replacement share their first letter, so keeping it preserves capitalization.
    return replacement === undefined ? match : match.charAt(0) + replacement.slice(1);
  };
  return JSON.parse(JSON.stringify(resources), (_, value: unknown) =>
    typeof value === "string" ? value.replace(placeholderOrStem, replaceStem) : value,
  );
}
