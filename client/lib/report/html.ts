/** Markup that `html` inserts without escaping. */
export interface Html {
  readonly markup: string;
}

/** False, null and undefined render nothing, as in JSX. */
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return "";
  if (typeof value !== "object") {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return "markup" in value ? value.markup : value.map(serializeValue).join("");
}

/** Escapes every interpolated string, for element content and quoted attribute values. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + serializeValue(values[index])).join(""),
  };
}
